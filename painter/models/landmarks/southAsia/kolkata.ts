import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const victoriaMemorial = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf6f2e8, roof: 0xeeeae0},
  volumes: {
    hall: [
      {size: [33, 14], height: 2, pattern: 'rusticated'},
      {height: 7, facade: 'pilasters', parapet: 'balustrade'},
    ],
    entrance: [
      {size: [11, 18], height: 11.4, corners: 'chhatris'},
      {size: 9.6, sides: 16, height: 4.6, facade: 'colonnade', roof: {type: 'pointedDome', height: 6.4}},
      {size: 1.8, height: 1.6},
      {statue: 'figure', height: 4, hasWings: true, rightArm: 'raised', rightHand: 'trumpet'},
    ],
    cornerTowers: [
      {x: 16, z: 6.6, repeat: 'xz', size: 4.6, height: 10.4, facade: 'windows'},
      {size: 3.8, sides: 8, height: 2.6, facade: 'belfry', roof: {type: 'dome', height: 2.4}},
    ],
  },
  features: [
    {type: 'portal', on: 'entrance', size: [5.4, 7.6], y: 2},
    {type: 'stairs', on: 'entrance', size: [10, 2]},
  ],
});

export const howrahBridge = createBridge({
  palette: {wall: 0xb8b0a0, accent: 0xb8c0c8},
  floodlight: 0xd0a0ff,
  structure: {type: 'truss', profile: 'cantilever', height: 14, count: 2},
});
