import {createBuilding} from '@veduta/painter/models/archetypes';

export const giralda = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcb484, trim: 0xf2e0c0, roof: 0xb8a888, material: 'brick'},
  volumes: {
    tower: [
      {x: 5, z: 3, size: 8.4, height: 32},
      {height: 6, facade: 'belfry', bays: 5, parapet: 'urns', corners: 'urns'},
      {size: 4.6, height: 6, color: 'trim', facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 3.4, sides: 8, height: 3.2, facade: 'belfry'},
      {size: 2.2, height: 2.4, facade: 'belfry', roof: {type: 'dome', height: 1.3, color: 'trim'}},
      {statue: 'figure', height: 4, rightArm: 'staff'},
    ],
    aisles: [{x: -5, z: -3, size: [14, 14], height: 8, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{x: -5, y: 8, z: -3, size: [6, 14], height: 4.5, facade: 'lancets', parapet: 'pinnacles'}],
  },
  features: [
    {type: 'latticePanel', on: 'tower', size: [2, 6.6], x: [-2.5, 2.5], y: [13, 20.5], faces: 'all'},
    {type: 'tracery', on: 'tower', size: [1.5, 2.7], y: [7, 12.5, 16.4, 20.3, 24.2], faces: 'all'},
    {type: 'latticePanel', on: 'tower', size: [3.4, 2.6], x: [-1.75, 1.75], y: 28.2, faces: 'all'},
  ],
});
