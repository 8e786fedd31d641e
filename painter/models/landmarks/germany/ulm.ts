import {createBuilding} from '@veduta/painter/models/archetypes';

export const minster = createBuilding({
  isSacred: true,
  palette: {wall: 0xc0b8a4, roof: 0xa87058, arch: 'pointed'},
  volumes: {
    aisles: [{size: [16, 24], height: 7.4, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 2, color: 'copper'}}],
    nave: [{on: 'aisles', size: [7, 24], height: 7, facade: 'lancets', roof: {type: 'gable', height: 5}}],
    choirTowers: [
      {
        x: 5.6,
        z: -11,
        repeat: 'x',
        size: 3.8,
        height: 22,
        facade: 'belfry',
        rows: 4,
        bays: 1,
        corners: 'pinnacles',
        roof: {type: 'spire', height: 10, sides: 8, isOpenwork: true, color: 'wall'},
      },
    ],
    tower: [
      {against: 'aisles', size: 8.6, height: 14, tiers: 2, shrink: 0.9, facade: 'lancets', bays: 2, corners: 'buttresses'},
      {size: 6.4, sides: 8, height: 12, facade: 'lancets', corners: 'pinnacles', roof: {type: 'spire', height: 23, isOpenwork: true, color: 'wall'}},
    ],
  },
  features: [
    {type: 'portal', on: 'tower', size: [5.4, 7.6], z: 0.5},
    {type: 'flyingButtress', on: 'nave', size: [4.4, 6], x: [-6, -2, 2, 6], faces: 'sides'},
  ],
});
