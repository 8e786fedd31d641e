import {createBuilding} from '@veduta/painter/models/archetypes';

export const stMarysCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xd4a064, roof: 0x8c8480, arch: 'pointed'},
  volumes: {
    aisles: [{size: [14, 28], height: 6.6, facade: 'lancets', roof: {type: 'hip', height: 2.5}}],
    nave: [{on: 'aisles', size: [7, 28], height: 6, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'gable', height: 4.4}}],
    transept: [{z: -5, size: [21, 7], height: 12.4, facade: 'lancets', roof: {type: 'gable', height: 4.4}}],
    crossingTower: [{y: 15, z: -5, size: 7, height: 7.4, facade: 'belfry', bays: 2, parapet: 'battlements', corners: 'pinnacles'}],
    front: [{against: 'aisles', size: [6.4, 4], height: 14, roof: {type: 'gable', height: 4.6, ridge: 'z'}}],
    towers: [
      {against: 'aisles', x: 5.6, repeat: 'x', size: 5, height: 15, facade: 'lancets', bays: 1, rows: 2},
      {size: 4.4, height: 6.4, facade: 'belfry', bays: 2, corners: 'pinnacles', roof: {type: 'spire', height: 14, sides: 8, color: 0xe0b47c, dormers: 1}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [4, 6]},
    {type: 'rose', on: 'front', size: 4.8, y: 10.4},
  ],
});
