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
  palette: {wall: 0xf4e0bc, accent: 0xc06448, trim: 0x78a8c8, glass: 0x486078, material: 'concrete'},
  volumes: {
    block: [
      {size: 22, height: 3.4, facade: 'arcade', bays: 7, color: 0x58a898},
      {size: 20, height: 2.6, facade: 'windows', bays: 9, color: 0x58a898},
      {size: 17, height: 24, facade: 'windows', bays: 11, rows: 12},
      {size: 17.8, height: 0.6, color: 'accent'},
      {size: 12, height: 2.4, facade: 'colonnade', color: 0x88b8c0},
    ],
    lobby: [{size: 19, height: 3.3, facade: 'curtainWall'}],
    glassWalls: [{y: 6, z: 8.5, repeat: 4, size: [9.4, 0.5], height: 14, facade: 'curtainWall'}],
    pilasters: [{x: 1.5, y: 6, z: 8.9, repeat: 'x', row: {count: 4, step: [0.8, 0, 0]}, size: [0.45, 0.6], height: 12, color: 'accent'}],
    capitals: [{x: 2.7, y: 18, z: 9, repeat: 'x', size: [3, 0.8], height: 2.4, taper: [1.3, 3], color: 'accent'}],
    keystone: [{y: 21, z: 8.5, size: [8, 1], height: 1.9, tiers: 4, shrink: 1.17, facade: 'ribbons', color: 'accent'}],
    sidePilasters: [{x: 8.9, y: 6, z: -3.9, repeat: 'x', row: {count: 4, step: [0, 0, 2.6]}, size: [0.7, 1.2], height: 15, facade: 'fins', color: 'accent'}],
    medallions: [{x: 9.2, y: 21, z: -3.9, repeat: 'x', row: {count: 4, step: [0, 0, 2.6]}, part: 'sphere', size: [0.8, 2], height: 2, color: 'trim'}],
    garlands: [{x: 8.8, y: 21.5, repeat: 'x', size: [0.5, 13], height: 1, color: 'trim'}],
    portlandia: [{y: 3.4, z: 10.6, statue: 'figure', height: 6.4, color: 0xc88850, leftArm: 'staff', leftHand: 'spear'}],
  },
});
