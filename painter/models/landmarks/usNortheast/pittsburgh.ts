import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const ppgPlace = createBuilding({
  floodlight: 0xc8dcff,
  palette: {wall: 0x587898, glass: 0x6c8cac, trim: 0xb4cce0, roof: 0x8cacc8},
  volumes: {
    tower: [{z: -3, size: 13, height: 48, facade: 'curtainWall', parapet: 'pinnacles'}],
    frontTurrets: [{x: 5.6, z: 2.6, repeat: 'x', size: 3.4, height: 50, facade: 'curtainWall', roof: {type: 'spire', height: 9, ribs: 'trim'}}],
    backTurrets: [{x: 5.6, z: -8.6, repeat: 'x', size: 3.4, height: 50, facade: 'curtainWall', roof: {type: 'spire', height: 9, ribs: 'trim'}}],
    frontBay: [{z: 3.5, yaw: 45, size: 2, height: 49, facade: 'curtainWall', roof: {type: 'spire', height: 5}}],
    sideBays: [{x: 6.5, z: -3, yaw: 45, repeat: 'x', size: 2, height: 49, facade: 'curtainWall', roof: {type: 'spire', height: 5}}],
    annexes: [{x: 12, z: 7, repeat: 'x', size: [7, 10], height: 9, facade: 'curtainWall', parapet: 'pinnacles', corners: 'pinnacles'}],
    obelisk: [{z: 10, size: 1.4, height: 6, taper: 0.6, color: 'white', roof: {type: 'spire', height: 1, color: 'white'}}],
  },
});

export const cathedralOfLearning = createBuilding({
  apron: 'garden',
  palette: {wall: 0xdcd0b8, arch: 'pointed'},
  volumes: {
    commons: [{size: [22, 20], plan: 'cross', height: 8, facade: 'lancets', parapet: 'pinnacles'}],
    buttressWings: [
      {size: 16, plan: 'cross', height: 24, facade: 'piers'},
      {size: 13.4, height: 13, facade: 'piers'},
    ],
    tower: [
      {size: 9.6, height: 45, facade: 'piers', corners: 'pinnacles'},
      {size: 8, chamfer: 1.2, height: 7, facade: 'lancets', bays: 3, parapet: 'battlements'},
    ],
  },
});

export const clementeBridge = createBridge({
  palette: {wall: 0xc8bca4, accent: 0xf4c838},
  structure: {type: 'suspension', height: 13, at: [-0.25, 0.25]},
});
