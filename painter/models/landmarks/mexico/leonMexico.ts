import {createBuilding} from '@veduta/painter/models/archetypes';

export const expiatoryTemple = createBuilding({
  isSacred: true,
  palette: {wall: 0xecdcd0, roof: 0xc8b0a4, arch: 'pointed'},
  volumes: {
    nave: [{size: [13, 26], height: 13, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'gable', height: 3}}],
    crossing: [{z: -6, y: 13, size: 6, sides: 8, height: 5, facade: 'lancets', roof: {type: 'spire', height: 9}}],
    front: [{against: 'nave', size: [7.4, 3], height: 17, roof: {type: 'gable', height: 4, ridge: 'z'}, finial: 'cross'}],
    towers: [
      {x: 6, z: 13, repeat: 'x', size: 4.8, height: 16, facade: 'lancets', bays: 1, rows: 2},
      {size: 4.4, height: 7, facade: 'belfry', bays: 2, corners: 'pinnacles', roof: {type: 'spire', height: 6, sides: 8, color: 'wall'}},
    ],
  },
  features: [
    {type: 'rose', on: 'front', size: 5.4, y: 12.4},
    {type: 'portal', on: 'front', size: [4.6, 7.6]},
    {type: 'portal', on: 'towers', size: [2.8, 5]},
  ],
});

export const arcoDeLaCalzada = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8c0a0, trim: 0xf8e4cc},
  volumes: {
    footing: [{size: [21, 10], height: 0.8, taper: 0.92, facade: 'steps', color: 'granite'}],
    arch: [
      {y: 0.8, size: [16, 5], height: 15, facade: 'gate', opening: [0.44, 0.8]},
      {size: [17, 6.4], height: 2, facade: 'blindArches', bays: 13, parapet: 'balustrade', corners: 'urns'},
      {size: [9, 3.8], height: 2.8},
      {yaw: 90, statue: 'lion', gait: 'walking', height: 3.7, color: 0xc08c44},
    ],
    pedestals: [{x: 5.9, y: 0.8, z: 3, repeat: 'xz', size: [3.6, 1.6], height: 3, color: 'trim'}],
  },
  features: [
    {type: 'column', on: 'arch', size: [1.1, 11.6], x: [-6.8, -5, 5, 6.8], y: 3},
    {type: 'relief', on: 'arch', size: [7, 1.7], y: 12.8},
  ],
});
