import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const roemer = createBuilding({
  palette: {wall: 0xe8b8a0, trim: 0xb86450, roof: 0x687080, arch: 'pointed', material: 'plaster'},
  volumes: {
    roemer: [
      {size: [10, 15], height: 4, facade: 'loggia', bays: 3},
      {height: 8.4, facade: 'mullioned', rows: 2, bays: 4, roof: {type: 'steppedGable', height: 9, ridge: 'z', dormers: 2}},
      {y: -0.6, z: 7, size: 1.6, sides: 6, height: 2.4, facade: 'belfry', roof: {type: 'bellDome', height: 2, color: 'copper'}},
    ],
    neighbors: [
      {x: 9.6, z: -0.2, repeat: 'x', size: [9, 15], height: 3.8, color: 0xf0dcc0, facade: 'loggia', bays: 3},
      {height: 6.6, color: 0xf0dcc0, facade: 'mullioned', roof: {type: 'steppedGable', height: 8, ridge: 'z', dormers: 2}},
    ],
    justiceFountain: [
      {x: -3, z: 15, size: 6, sides: 8, height: 1, facade: 'basin', color: 'trim'},
      {size: 1.2, height: 2, color: 'trim'},
      {statue: 'figure', height: 3.4, rightArm: 'raised', rightHand: 'sword', color: 'copper'},
    ],
  },
  features: [
    {type: 'balcony', on: 'roemer', size: [7, 1.2], y: 4.2},
    {type: 'clock', on: 'roemer', size: 2.8, y: 16, z: 0.5},
  ],
});

export const messeturm = createBuilding({
  palette: {wall: 0xb87868, trim: 0xc88c78, roof: 0xa87468, material: 'concrete'},
  volumes: {
    shaft: [
      {size: 11.6, height: 5, facade: 'loggia', bays: 3},
      {size: 11.4, plan: 'redented', height: 38, facade: 'grid'},
      {size: 9.8, sides: 16, height: 7, facade: 'piers'},
      {size: 8.6, height: 2, facade: 'ribbons'},
      {yaw: 45, size: 6.6, sides: 4, height: 0.6, roof: {type: 'pyramid', height: 8, pattern: 'bands', ribs: 'white'}, finial: 'beacon'},
    ],
    glassBays: [{y: 5, z: 5, repeat: 4, size: [3, 2], height: 38, facade: 'curtainWall', roof: {type: 'gable', height: 3, ridge: 'z'}}],
  },
});

export const commerzbankTower = createBuilding({
  floodlight: 0xffd860,
  palette: {wall: 0xd4d8dc, glass: 0x789cb4, accent: 0xd84040, material: 'metal'},
  volumes: {
    offices: [{plan: listPoints([-6, 5], [6, 5], [7.4, 2.6], [1.4, -7.7], [-1.4, -7.7], [-7.4, 2.6]), height: 50, facade: 'ribbons'}],
    leftCore: [{x: -6, z: 3.4, size: 4, plan: 'rounded', height: 53}],
    rightCore: [{x: 6, z: 3.4, size: 4, plan: 'rounded', height: 56}],
    rearCore: [
      {z: -6.6, size: 4, plan: 'rounded', height: 62},
      {size: 0.9, plan: 'round', height: 13, pattern: 'bands', finial: 'beacon'},
    ],
    penthouse: [{x: 2.6, y: 50, z: -2, yaw: -60, size: [9, 3.4], height: 7, facade: 'fins'}],
    skyGardens: [{y: 14, z: 5, row: {count: 3, step: [0, 13, 0]}, size: [8, 0.6], height: 4.4, facade: 'curtainWall', color: 0x3c7868}],
  },
});
