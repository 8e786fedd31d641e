import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4dac0, roof: 0x687484, arch: 'pointed'},
  volumes: {
    aisles: [{size: [14, 25], height: 7, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{on: 'aisles', size: [7, 25], height: 7, facade: 'lancets', roof: {type: 'gable', height: 5}}],
    transept: [{z: -4, size: [20, 6.6], height: 13.8, corners: 'buttresses', roof: {type: 'gable', height: 5}}],
    front: [{against: 'aisles', size: [6, 4], height: 18, roof: {type: 'gable', height: 4, ridge: 'z'}}],
    towers: [
      {against: 'aisles', x: 5.4, repeat: 'x', size: 5.2, height: 24, facade: 'lancets', rows: 3, bays: 2, corners: 'buttresses'},
      {size: 4.6, sides: 8, height: 5, facade: 'belfry', parapet: 'gallery', roof: {type: 'dome', height: 2.6, color: 'wall'}},
      {size: 2, height: 2.4, facade: 'belfry', roof: {type: 'dome', height: 1.4, color: 'wall'}},
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [3.8, 7], x: [-5.4, 0, 5.4], z: 1.3},
    {type: 'tracery', on: 'front', size: [4.4, 8.6], y: 8.4},
    {type: 'rose', on: 'transept', size: 4.4, y: 10.4, faces: 'sides'},
  ],
});
