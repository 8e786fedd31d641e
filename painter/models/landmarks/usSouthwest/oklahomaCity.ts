import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const stateCapitol = createBuilding({
  apron: 'garden',
  palette: {wall: 0xece6d8, roof: 0xb8bcb8},
  volumes: {
    hall: [
      {size: [36, 11], height: 3.4, pattern: 'rusticated', facade: 'windows'},
      {height: 7, facade: 'pilasters', roof: {type: 'hip', height: 2}},
    ],
    center: [
      {size: [12, 16], height: 11.6},
      {size: 10, sides: 16, height: 6, facade: 'colonnade'},
      {size: 9, height: 1.6, roof: {type: 'dome', height: 5.6, color: 'wall', ribs: 'trim'}},
      {size: 2, sides: 8, height: 2.4, facade: 'belfry'},
      {statue: 'figure', height: 3.4, rightArm: 'staff', rightHand: 'spear'},
    ],
    oilDerrick: [
      {x: 13, z: 14, size: 5.4, height: 20, taper: 0.22, facade: 'lattice', rows: 6, color: 0x788088},
      {size: 2.2, height: 0.6, color: 0x788088},
    ],
  },
  features: [
    {type: 'portico', on: 'center', size: [11.6, 6.6], y: 3.4},
    {type: 'stairs', on: 'center', size: [11, 3.4], z: 3},
  ],
});

export const devonTower = createBuilding({
  palette: {wall: 0xd8e0e8, glass: 0x80b0d8, material: 'metal'},
  volumes: {
    tower: [
      {plan: listPoints([-8, -4], [-6, -7], [6, -7], [8, -4], [2, 7], [-2, 7]), height: 50, taper: 0.92, bulge: 0.03, facade: 'curtainWall'},
      {height: 8, taper: 0.8, facade: 'curtainWall', color: 0xa8cce8},
    ],
    rotunda: [{x: 10, z: 5, size: 9, plan: 'round', height: 9, facade: 'curtainWall'}],
    podium: [{x: 17, size: [12, 8], height: 7, facade: 'curtainWall'}],
  },
});

export const nationalMemorial = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xa88850, trim: 0xc8c0b0, material: 'metal'},
  volumes: {
    gateJambs: [{x: 4.6, z: 14, repeat: 'xz', size: [6.4, 2.4], height: 9}],
    gateLintels: [{y: 9, z: 14, repeat: 'z', size: [15.6, 2.4], height: 4.4}],
    pool: [{size: [10, 23], height: 0.4, facade: 'basin'}],
    lawn: [{x: 12, size: [11, 24], height: 0.2, color: 'lawn'}],
    frontChairs: [{x: 9.6, z: -9, row: {count: 7, step: [0, 0, 3]}, outline: listPoints([-0.7, 0], [0.7, 0], [0.7, 3.2], [0.4, 3.2], [0.4, 1.4], [-0.7, 1.4]), depth: 1.4}],
    backChairs: [{x: 14, z: -9, row: {count: 7, step: [0, 0, 3]}, outline: listPoints([-0.7, 0], [0.7, 0], [0.7, 3.2], [0.4, 3.2], [0.4, 1.4], [-0.7, 1.4]), depth: 1.4}],
    survivorTree: [{x: -12, part: 'tree', height: 12, size: 11}],
  },
});
