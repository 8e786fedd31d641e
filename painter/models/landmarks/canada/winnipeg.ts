import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const humanRightsMuseum = createBuilding({
  palette: {wall: 0xdcccac, glass: 0x90b8d0, material: 'concrete'},
  volumes: {
    roots: [{z: 9, repeat: 4, size: [8, 14], height: 5, taper: [0.8, 0.2], shift: [0, -5]}],
    mountain: [{z: -5, size: [20, 11], height: 19, taper: 0.8, slope: 3, pattern: 'ashlar'}],
    cloud: [
      {y: 4, z: 2, size: [27, 20], plan: 'round', height: 6, taper: 1.04, facade: 'curtainWall'},
      {size: [26, 19], x: 1, height: 5, taper: 0.92, facade: 'curtainWall'},
      {size: [22, 16], x: -1, height: 4, taper: 0.8, slope: 3, facade: 'curtainWall'},
    ],
    towerOfHope: [{y: 18, z: -1, size: 5.6, sides: 5, height: 19, taper: 0.3, twist: 40, slope: 3, facade: 'curtainWall', color: 0xc8e0ec}],
  },
});

export const legislativeBuilding = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0d8c0, roof: 0x78a490},
  volumes: {
    hall: [
      {size: [38, 11], height: 3, pattern: 'rusticated', facade: 'windows'},
      {height: 7, facade: 'pilasters'},
    ],
    tower: [
      {size: [12, 14], height: 12},
      {size: 9.6, height: 7, facade: 'colonnade', corners: 'statues'},
      {size: 7.6, sides: 16, height: 2.6, facade: 'oculi', roof: {type: 'dome', height: 4.4}},
      {size: 1.8, sides: 8, height: 2, facade: 'belfry'},
      {statue: 'figure', height: 5.6, color: 'gold', isRobed: false, stance: 'striding', rightArm: 'raised', rightHand: 'torch'},
    ],
  },
  features: [
    {type: 'portico', on: 'tower', size: [12, 7], y: 3},
    {type: 'stairs', on: 'tower', size: [12, 3], z: 3},
  ],
});

export const esplanadeRiel = createBridge({
  isFootbridge: true,
  palette: {wall: 0xd8d4cc, accent: 0xf8f8f4, material: 'concrete'},
  structure: {type: 'cableStayed', height: 28, at: [0], pylon: 'single'},
  buildings: [{at: [0], hasPier: true, volume: [{z: 4.4, size: [10, 7], plan: 'round', height: 2.6, facade: 'curtainWall', roof: {type: 'slab', height: 0.4, color: 'white'}}]}],
});
