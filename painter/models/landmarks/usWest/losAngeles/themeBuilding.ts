import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const themeBuilding = createBuilding({
  apron: 'round',
  floodlight: 0xa0a8ff,
  palette: {wall: 0xf8f8f4, roof: 0xf0f0ec, material: 'concrete'},
  volumes: {
    screenWall: [{size: 20, plan: 'round', thickness: 0.6, height: 2.4}],
    core: [
      {size: 5, plan: 'round', height: 8, color: 0x5c88b8},
      {size: 8, height: 1.4, taper: 2.2},
      {size: 17, height: 2.4, taper: 1.08, facade: 'curtainWall', roof: {type: 'slab', height: 0.6}},
    ],
    arches: [{repeat: 4, path: listPoints([18, 0, 0], [14, 9, 0], [7.6, 16.4, 0], [0, 19, 0]), isSmooth: true, thickness: [1.7, 1.4, 1.1, 1]}],
  },
});
