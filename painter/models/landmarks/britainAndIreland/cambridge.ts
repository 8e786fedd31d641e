import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const kingsCollegeChapel = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xe4d2a8, roof: 0x98a4ac, arch: 'pointed'},
  volumes: {
    chapel: [{size: [10, 32], height: 16, pattern: 'ashlar', parapet: 'battlements', roof: {type: 'gable', height: 2.4}}],
    bays: [{size: [10.6, 28], height: 15.8, facade: 'lancets', parapet: 'pinnacles'}],
    sideChapels: [{size: [14, 24], height: 4, facade: 'arches'}],
    turrets: [
      {x: 5, z: 15.6, repeat: 'xz', size: 2.4, sides: 8, height: 18},
      {height: 3.6, facade: 'belfry', roof: {type: 'onionDome', height: 4, size: 2, color: 'wall'}, finial: 'spike'},
    ],
  },
  features: [
    {type: 'tracery', on: 'chapel', size: [6.4, 10.4], y: 5},
    {type: 'portal', on: 'chapel', size: [3, 4]},
  ],
});

export const bridgeOfSighs = createBuilding({
  site: 'offshore',
  yaws: [0],
  palette: {wall: 0xe0cca0, roof: 0x808890, arch: 'pointed'},
  volumes: {
    arch: [
      {outline: listPoints([-8, 0], [-7, 0], [-5, 2.4], [0, 3.8], [5, 2.4], [7, 0], [8, 0], [8, 5], [-8, 5]), depth: 4},
      {size: [16, 3.8], height: 5, facade: 'lancets', bays: 5, parapet: 'pinnacles', roof: {type: 'gable', height: 1}},
    ],
    newCourt: [{x: -12, z: -1, size: [8, 14], height: 14, facade: 'mullioned', parapet: 'battlements', corners: 'pinnacles'}],
    thirdCourt: [{x: 11.6, z: -2.6, size: [7, 11], height: 10, color: 0xb8644c, facade: 'mullioned', roof: {type: 'dutchGable', height: 4}}],
    punt: [
      {y: 0.3, z: 5, yaw: 50, size: [1.4, 7], height: 0.4, color: 'wood', hasCornice: false},
      {z: -2.4, statue: 'figure', height: 2.6, isRobed: false, rightArm: 'staff', rightHand: 'spear', color: 'white'},
    ],
  },
});
