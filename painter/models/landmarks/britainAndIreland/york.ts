import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const minster = createBuilding({
  isSacred: true,
  palette: {wall: 0xe2d2ae, roof: 0x8c9aa6, arch: 'pointed'},
  volumes: {
    aisles: [{z: -1, size: [13, 40], height: 7, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 2.5}}],
    nave: [{y: 7, z: -1, size: [7, 40], height: 7, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'gable', height: 3.6}}],
    transept: [{z: -6, size: [27, 7.4], height: 13, facade: 'arches', bays: 11, corners: 'buttresses', roof: {type: 'gable', height: 4.6}}],
    centralTower: [
      {z: -6, size: 8.6, height: 20},
      {height: 11.5, facade: 'lancets', bays: 2, parapet: 'battlements'},
    ],
    westFront: [{z: 20, outline: listPoints([3.4, 0], [3.4, 16], [0, 19]), depth: 2.4}],
    westTowers: [
      {x: 5.8, z: 18.6, repeat: 'x', size: 5.4, height: 17, facade: 'lancets', bays: 1, rows: 2},
      {size: 4.8, height: 11.5, facade: 'lancets', bays: 1, parapet: 'battlements', corners: 'buttresses'},
    ],
    chapterHouse: [{x: -12, z: -16, size: 8, sides: 8, height: 8, facade: 'lancets', corners: 'pinnacles', roof: {type: 'spire', height: 8}}],
  },
  features: [
    {type: 'portal', on: 'westFront', size: [3.8, 5]},
    {type: 'tracery', on: 'westFront', size: [4.6, 10], y: 6},
    {type: 'rose', on: 'transept', size: 2.8, y: 14.6, faces: 'sides'},
  ],
});
