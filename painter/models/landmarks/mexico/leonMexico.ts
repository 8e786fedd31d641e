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
  palette: {wall: 0xe8c8a8},
  volumes: {
    arch: [
      {size: [16, 5], height: 15, facade: 'gate', opening: [0.48, 0.82]},
      {size: [17, 6], height: 1.8, corners: 'urns'},
      {size: [8, 3.6], height: 1.4},
      {yaw: 90, statue: 'lion', height: 4.4},
    ],
  },
  features: [{type: 'column', on: 'arch', size: [1.2, 13], x: [-6.8, -5, 5, 6.8]}],
});
