import {createBuilding} from '@veduta/painter/models/archetypes';

export const royalTowers = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xeca890, trim: 0xf8dcc8, roof: 0x78b0a4, material: 'plaster'},
  volumes: {
    towers: [
      {x: 8, repeat: 'x', size: [8, 9], height: 27, facade: 'windows', corners: 'cupolas'},
      {size: 4.6, height: 3, facade: 'arches', roof: {type: 'concave', height: 5}},
    ],
    wings: [
      {x: 16.6, repeat: 'x', size: [9.4, 8], height: 16, facade: 'windows'},
      {x: -1.6, size: [6, 7], height: 4.6, facade: 'windows', roof: {type: 'hip', height: 2.4}},
    ],
    bridgeSuite: [
      {y: 18, size: [8.4, 6], height: 3.4, facade: 'gate', opening: [0.94, 0.9]},
      {height: 3, facade: 'arches', roof: {type: 'hip', height: 1.6}},
    ],
    lagoon: [{z: 10, size: [30, 8], plan: 'round', height: 0.4, facade: 'basin'}],
  },
});
