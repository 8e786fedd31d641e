import type {Layout} from '@veduta/painter/models/scene/layout';

/**
 * Where the model is photographed: on a plinth before a sky, outdoors, or under glass.
 * A scene of release 1.0 stands in the studio, before a seamless backdrop.
 */
export type Setting = 'studio' | 'tabletop' | 'outdoors' | 'enclosure';

export function getSetting({world, sky}: Pick<Layout, 'world' | 'sky'>): Setting {
  if (!world) return sky.floorColor === undefined ? 'studio' : 'tabletop';
  return world.enclosure ? 'enclosure' : 'outdoors';
}
