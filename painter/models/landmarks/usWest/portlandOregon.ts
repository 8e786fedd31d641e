import {createBridge, createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const stJohnsBridge = createBridge({
  palette: {wall: 0xc0c0b4, accent: 0x68ac94, trim: 0x68ac94, roof: 0x68ac94, arch: 'pointed', material: 'metal'},
  structure: {type: 'suspension', height: 17, pylon: 'none'},
  buildings: [
    {
      at: [-0.3, 0.3],
      hasPier: true,
      volume: [
        {yaw: 90, size: [7.4, 1.4], height: 11, facade: 'gate', opening: [0.7, 0.92], color: 'accent'},
        {size: [6.6, 1.3], height: 6.4, facade: 'gate', opening: [0.6, 0.85], color: 'accent'},
      ],
    },
    {at: [-0.3, 0.3], volume: [{y: 17.4, z: 2.7, repeat: 'z', size: 1.2, height: 1, color: 'accent', roof: {type: 'spire', height: 5}}]},
  ],
});

export const mountHood = createMountain({
  cover: 'forest',
  rock: 0x8c8c9c,
  treeLine: 9,
  snowLine: 15,
  masses: [{shape: 'horn', skyline: listPoints([-43, 0], [-28, 10], [-15, 23], [-6, 35], [-2, 40], [2, 39], [6, 33], [9, 31], [18, 19], [30, 9], [43, 0]), depth: 44}],
});

export const portlandBuilding = createBuilding({
  palette: {wall: 0xf0e0c0, accent: 0xb05c48, glass: 0x486078, material: 'concrete'},
  volumes: {
    block: [
      {size: 22, height: 3.4, facade: 'loggia', color: 0x58a098},
      {size: 20, height: 2.6, color: 0x58a098},
      {size: 18, height: 22, facade: 'windows', bays: 9},
      {size: 11, height: 2, color: 0x88b8c0},
    ],
    keystones: [{y: 21, z: 9, repeat: 4, outline: listPoints([4, 0], [6.6, 6], [0, 6]), depth: 0.9, color: 'accent'}],
    portlandia: [{y: 3.4, z: 10.8, statue: 'figure', height: 5, color: 0xa87048, leftArm: 'staff', leftHand: 'spear'}],
  },
  features: [
    {type: 'panel', on: 'block', size: [9, 14.6], y: 6.2, faces: 'all', color: 'glass'},
    {type: 'panel', on: 'block', size: [0.6, 11], x: [-3.6, -2.6, -1.6, 1.6, 2.6, 3.6], y: 6.2, z: 0.2, faces: 'all', color: 'accent'},
    {type: 'panel', on: 'block', size: [3.4, 2], x: [-2.6, 2.6], y: 17.2, z: 0.4, faces: 'all', color: 'accent'},
  ],
});
