import {createBuilding} from '@veduta/painter/models/archetypes';

export const saoMiguelRuins = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xc07858, trim: 0xcc8c68, roof: 0xb06c50},
  volumes: {
    nave: [{size: [18, 22], thickness: 1.2, height: 7, facade: 'loggia', pattern: 'ashlar'}],
    front: [
      {z: 11.4, size: [20, 1.8], height: 8.6, pattern: 'ashlar'},
      {size: [10, 1.8], height: 5, pattern: 'ashlar', roof: {type: 'pediment', height: 2.6, ridge: 'z', color: 'wall'}},
    ],
    tower: [{x: -13, z: 10, size: 6.2, height: 6.4, tiers: 3, shrink: 0.92, facade: 'loggia', bays: 1, pattern: 'ashlar'}],
    cross: [{x: 13, z: 18, size: 0.8, height: 9, hasCornice: false}],
    crossArms: [{x: 13, y: 5.4, z: 18, row: {count: 2, step: [0, 1.8, 0]}, size: [4, 0.7], height: 0.7, hasCornice: false}],
  },
  features: [
    {type: 'portal', on: 'front', size: [2.8, 5], x: [-6.4, 0, 6.4]},
    {type: 'column', on: 'front', size: [0.8, 8], x: [-9, -3.6, 3.6, 9]},
    {type: 'portal', on: 'front', size: [2.4, 3.4], y: 9.4},
  ],
});
