import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4decc, roof: 0x74808c, arch: 'pointed'},
  volumes: {
    aisles: [{size: [16, 27], height: 9, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{on: 'aisles', size: [7.4, 27], height: 10, facade: 'lancets', roof: {type: 'gable', height: 6}}],
    transept: [
      {z: -3, size: [22, 7], height: 18.8, corners: 'buttresses', roof: {type: 'gable', height: 6}},
      {y: -1, size: 2.2, sides: 8, height: 5, color: 'roof', facade: 'belfry', roof: {type: 'spire', height: 16}},
    ],
    front: [
      {against: 'aisles', size: [17, 4], height: 10},
      {height: 2.6, facade: 'loggia', bays: 12},
      {height: 3, facade: 'niches', bays: 14},
      {height: 6, corners: 'pinnacles'},
    ],
    northTower: [{on: 'front', x: -5.8, size: [5.2, 4], height: 8.6, facade: 'belfry', bays: 2, parapet: 'pinnacles'}],
    southTower: [{on: 'front', x: 5.8, size: [5.2, 4], height: 6, facade: 'belfry', bays: 2, roof: {type: 'hip', height: 2}}],
    ringersGallery: [{on: 'front', z: 1, size: [6.4, 1], height: 3, facade: 'viaduct', bays: 5}],
    porches: [{against: 'front', x: -5.7, row: {count: 3, step: [5.7, 0, 0]}, size: [5.6, 1.6], height: 7, roof: {type: 'gable', height: 3.6, ridge: 'z', color: 'wall'}}],
  },
  features: [
    {type: 'portal', on: 'porches', size: [4.8, 7.4]},
    {type: 'rose', on: 'front', size: 5.2, y: 18.6},
    {type: 'archedWindow', on: 'front', size: [1.4, 4.6], x: [-6.8, -4.8, 4.8, 6.8], y: 16.2},
    {type: 'rose', on: 'transept', size: 5, y: 14.6, faces: 'sides'},
  ],
});
