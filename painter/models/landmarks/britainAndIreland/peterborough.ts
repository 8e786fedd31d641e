import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xdcc8a0, roof: 0x8c98a0, arch: 'pointed'},
  volumes: {
    aisles: [{size: [13, 27], height: 7, facade: 'arches', rows: 2, roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [6.6, 27], height: 5, facade: 'arches', roof: {type: 'gable', height: 3.6}}],
    transept: [{z: -6, size: [22, 6.6], height: 11.8, facade: 'arches', rows: 3, roof: {type: 'gable', height: 3.6}}],
    crossingTower: [{y: 12, z: -6, size: 7, height: 8, facade: 'belfry', bays: 2, parapet: 'battlements'}],
    greatArches: [{x: -6.4, z: 14.6, row: {count: 3, step: [6.4, 0, 0]}, size: [6.4, 4], height: 15, roof: {type: 'gable', height: 5.4, ridge: 'z'}}],
    flankTowers: [
      {x: 11, z: 15, repeat: 'x', size: 3.2, height: 18, facade: 'blindArches', rows: 5, corners: 'pinnacles', roof: {type: 'spire', height: 7, sides: 8, color: 'wall'}},
    ],
    bellTower: [{x: -5, z: 9.6, size: 4.6, height: 23, facade: 'belfry', rows: 4, bays: 2, corners: 'pinnacles'}],
    porch: [{z: 17.4, size: [3.8, 2], height: 6, facade: 'arches', bays: 1, rows: 2, corners: 'pinnacles'}],
  },
  features: [
    {type: 'portal', on: 'greatArches', size: [5.2, 14]},
    {type: 'rose', on: 'greatArches', size: 2.2, y: 16.6},
  ],
});
