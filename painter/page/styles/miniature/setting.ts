import type {Layout} from '@veduta/painter/models/scene/layout';

/**
 * Where the model is photographed: on a table before an open sky, under that sky, or under glass.
 * A scene of release 1.0 stands in the studio, before a seamless backdrop.
 */
export type Setting = 'studio' | 'tabletop' | 'outdoors' | 'enclosure';

export function getSetting({world, light}: Pick<Layout, 'world' | 'light'>): Setting {
  if (!world) return light.mood ? 'tabletop' : 'studio';
  return world.enclosure ? 'enclosure' : 'outdoors';
}
