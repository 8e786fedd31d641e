import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xd4ccb4, roof: 0x78bca0, arch: 'pointed'},
  volumes: {
    aisles: [{size: [15, 26], height: 7, facade: 'lancets', roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [7.6, 26], height: 7, facade: 'lancets', roof: {type: 'gable', height: 6}}],
    transept: [{z: -3, size: [23, 7.6], height: 13.8, corners: 'buttresses', roof: {type: 'gable', height: 6}}],
    front: [{against: 'aisles', size: [7, 5], height: 18, roof: {type: 'gable', height: 4, ridge: 'z'}}],
    romanesqueSpire: [
      {against: 'aisles', x: 6, size: 5.4, height: 20, facade: 'blindArches', rows: 4, bays: 2, corners: 'pinnacles'},
      {size: 5, sides: 8, height: 3.6, facade: 'belfry', parapet: 'gables', roof: {type: 'spire', height: 18, color: 'wall'}, finial: 'cross'},
    ],
    gothicSpire: [
      {against: 'aisles', x: -6, size: 5.4, height: 19, facade: 'blindArches', rows: 3, bays: 2},
      {height: 7, facade: 'lancets', bays: 2, corners: 'pinnacles'},
      {size: 4.2, sides: 8, height: 4.6, tiers: 2, shrink: 0.7, facade: 'belfry', corners: 'pinnacles'},
      {size: 2.4, height: 11, taper: 0.05, finial: 'cross'},
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [2, 4.6], x: [-2.1, 0, 2.1]},
    {type: 'archedWindow', on: 'front', size: [1.5, 4.6], x: [-2, 0, 2], y: 6},
    {type: 'rose', on: 'front', size: 5.4, y: 14.4},
    {type: 'rose', on: 'transept', size: 5, y: 10.4, faces: 'sides'},
  ],
});
