import type {Layout} from '@veduta/painter/models/scene/layout';

/** Where the model is photographed: on a plinth before a seamless backdrop, under an open sky, or under glass on a table. */
export type Setting = 'studio' | 'outdoors' | 'enclosure';

export function getSetting({world}: Pick<Layout, 'world'>): Setting {
  if (!world) return 'studio';
  return world.enclosure ? 'enclosure' : 'outdoors';
}
