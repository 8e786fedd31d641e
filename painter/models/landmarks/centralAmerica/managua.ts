import {createBuilding} from '@veduta/painter/models/archetypes';

export const oldCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xccc4b0, roof: 0xa8a090},
  volumes: {
    nave: [{size: [18, 24], height: 11, facade: 'pilasters', rows: 2, roof: {type: 'gable', height: 2.4}}],
    front: [
      {against: 'nave', size: [11, 2.4], height: 7, facade: 'colonnade'},
      {height: 6, facade: 'niches', rows: 1, roof: {type: 'pediment', height: 2.6, ridge: 'z'}, finial: 'cross'},
    ],
    towers: [
      {x: 8.4, z: 11.6, repeat: 'x', size: 5.6, height: 13, facade: 'pilasters', rows: 2, bays: 1},
      {size: 5, height: 5.4, facade: 'belfry', bays: 1},
      {size: 4, sides: 8, height: 2.4, facade: 'oculi', roof: {type: 'dome', height: 2.8}},
    ],
  },
});

export const newCathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xdcd0bc, roof: 0xe8e0d0, material: 'concrete'},
  volumes: {
    hall: [{size: [27, 22], height: 9, facade: 'slits'}],
    cupolas: [{x: -10.6, y: 9, z: 4.2, repeat: 'z', row: {count: 6, step: [4.24, 0, 0]}, size: 3.6, plan: 'round', height: 1.4, roof: {type: 'dome', height: 2}}],
    outerCupolas: [{x: -10.6, y: 9, z: 8.4, repeat: 'z', row: {count: 6, step: [4.24, 0, 0]}, size: 3.6, plan: 'round', height: 0.6, roof: {type: 'dome', height: 2}}],
    centerCupolas: [{x: -10.6, y: 9, row: {count: 6, step: [4.24, 0, 0]}, size: 3.6, plan: 'round', height: 2.6, roof: {type: 'dome', height: 2}}],
    bellTower: [
      {x: -16, z: 9, size: 5, height: 18},
      {height: 3.4, facade: 'belfry', bays: 2, finial: 'cross'},
    ],
  },
  features: [{type: 'portal', on: 'hall', size: [5, 7.4], color: 0xd86078}],
});
