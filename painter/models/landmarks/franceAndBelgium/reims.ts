import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe0cca4, roof: 0x8494a4, arch: 'pointed'},
  volumes: {
    aisles: [{size: [15, 25], height: 7.6, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{on: 'aisles', size: [7.4, 25], height: 7.4, facade: 'lancets', roof: {type: 'gable', height: 6}}],
    front: [
      {against: 'aisles', size: [18, 5.6], height: 18, corners: 'buttresses'},
      {height: 4, facade: 'niches', rows: 1, bays: 12},
    ],
    towers: [{on: 'front', x: 6, repeat: 'x', size: 5, sides: 8, height: 10, facade: 'belfry', roof: {type: 'pyramid', height: 1.4}}],
    towerTurrets: [{on: 'towers', x: 2.2, y: -10, z: 2.2, repeat: 'xz', size: 1.4, sides: 6, height: 9, facade: 'belfry'}],
    porches: [{against: 'front', x: -6, row: {count: 3, step: [6, 0, 0]}, size: [5.8, 1.6], height: 7, roof: {type: 'gable', height: 4.4, ridge: 'z', color: 'wall'}}],
  },
  features: [
    {type: 'portal', on: 'porches', size: [5, 7.6]},
    {type: 'rose', on: 'front', size: 6, y: 14.4},
    {type: 'tracery', on: 'front', size: [1.6, 6], x: [-7, -5, 5, 7], y: 11.4},
    {type: 'flyingButtress', on: 'nave', size: [3.8, 6], x: [-9, -4.5, 0, 4.5, 9], faces: 'sides'},
  ],
});
