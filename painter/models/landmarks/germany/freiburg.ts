import {createBuilding} from '@veduta/painter/models/archetypes';

export const minster = createBuilding({
  isSacred: true,
  palette: {wall: 0xbc7c64, trim: 0xcc9478, roof: 0x98705c, arch: 'pointed'},
  volumes: {
    aisles: [{size: [14, 27], height: 6.4, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [6.6, 27], height: 5.4, facade: 'lancets', roof: {type: 'gable', height: 4.6}}],
    transept: [{z: -3, size: [18, 6], height: 11, facade: 'arches', rows: 2, roof: {type: 'gable', height: 4}}],
    choirTowers: [{x: 5.4, z: -7.6, repeat: 'x', size: 3, sides: 8, height: 18, facade: 'pairedArches', roof: {type: 'spire', height: 6, isOpenwork: true, color: 'wall'}}],
    tower: [
      {against: 'aisles', size: 7.6, height: 18, pattern: 'ashlar', corners: 'buttresses', parapet: 'gallery'},
      {
        size: 6.8,
        sides: 8,
        height: 12,
        facade: 'belfry',
        parapet: 'gables',
        corners: 'pinnacles',
        roof: {type: 'spire', height: 19, isOpenwork: true, color: 'wall'},
        finial: 'star',
      },
    ],
  },
  features: [
    {type: 'portal', on: 'tower', size: [4.6, 7.6]},
    {type: 'clock', on: 'tower', size: 3.2, y: 15},
  ],
});

export const martinstor = createBuilding({
  palette: {wall: 0xe0d0b8, trim: 0xb87460, roof: 0x68a890},
  volumes: {
    tower: [
      {size: 8, height: 7, facade: 'gate', color: 0xbc9078},
      {height: 14, pattern: 'quoins'},
      {size: 8.8, height: 3.4, facade: 'windows', corners: 'turrets', roof: {type: 'pavilion', height: 9, dormers: 1}},
      {size: 2, sides: 8, height: 2, facade: 'belfry', roof: {type: 'spire', height: 5}},
    ],
    sideGate: [
      {x: -8, size: [8, 7], height: 6, facade: 'gate'},
      {height: 5, facade: 'mullioned', roof: {type: 'gable', height: 4.6, color: 0xb86048, dormers: 1}},
    ],
    house: [{x: 7.6, size: [7, 8], height: 10, color: 0xf0d8a0, facade: 'windows', roof: {type: 'gable', height: 4, ridge: 'x', color: 0xb86048}}],
  },
  features: [{type: 'clock', on: 'tower', size: 4.4, y: 17.4}],
});
