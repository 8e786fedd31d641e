import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4dcc8, roof: 0xb08068, arch: 'pointed'},
  volumes: {
    aisles: [{size: [15, 26], height: 7, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{on: 'aisles', size: [7, 26], height: 6, facade: 'lancets', roof: {type: 'gable', height: 2}}],
    transept: [
      {z: -3, size: [22, 7], height: 13.2, corners: 'buttresses'},
      {size: 7.6, sides: 8, height: 10, facade: 'lancets', rows: 2},
    ],
    lanternSpires: [{on: 'transept', x: 1.55, z: 3.7, repeat: 8, size: 1, height: 2, roof: {type: 'spire', height: 4, color: 'wall'}}],
    constableChapel: [{x: 2, z: -15, size: 9, sides: 8, height: 17, facade: 'lancets', rows: 2, corners: 'pinnacles'}],
    front: [
      {against: 'aisles', size: [6, 4], height: 14},
      {height: 5, facade: 'belfry', bays: 2, parapet: 'pinnacles'},
    ],
    towers: [
      {
        against: 'aisles',
        x: 5.4,
        repeat: 'x',
        size: 5,
        height: 24,
        facade: 'lancets',
        rows: 4,
        bays: 2,
        corners: 'pinnacles',
        roof: {type: 'spire', height: 13, sides: 8, isOpenwork: true, color: 'wall'},
      },
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [3.6, 6]},
    {type: 'rose', on: 'front', size: 4.6, y: 10.6},
    {type: 'rose', on: 'transept', size: 4, y: 9.6, faces: 'sides'},
  ],
});
