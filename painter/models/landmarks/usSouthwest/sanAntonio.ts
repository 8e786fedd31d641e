import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const alamo = createBuilding({
  isSacred: true,
  palette: {wall: 0xe2d0a8, roof: 0x8c8c88},
  volumes: {
    front: [
      {z: 8, size: [24, 1.6], height: 10, pattern: 'ashlar'},
      {outline: listPoints([7.6, 0], [7.6, 0.9], [5.6, 1], [4.4, 1.7], [3.9, 2.9], [3, 2.9], [2.5, 4.2], [1.4, 5.1], [0, 5.4]), depth: 1.6},
    ],
    nave: [{size: [22, 15], height: 7, pattern: 'ashlar', roof: {type: 'barrel', height: 1.4, size: [12, 14]}}],
  },
  features: [
    {type: 'portal', on: 'front', size: [4.4, 5.6]},
    {type: 'column', on: 'front', size: [0.75, 6], x: [-3, 3]},
    {type: 'column', on: 'front', size: [0.75, 6], x: [-5.8, 5.8]},
    {type: 'panel', on: 'front', size: [13, 0.6], y: 6},
    {type: 'niche', on: 'front', size: [1.4, 2.8], x: [-4.4, 4.4], y: [1.8, 7]},
    {type: 'window', on: 'front', size: [1.8, 2.4], y: 7.2},
    {type: 'window', on: 'front', size: [1.5, 1.7], x: [-9, 9], y: [3, 7.2]},
  ],
});

export const towerOfTheAmericas = createBuilding({
  apron: 'round',
  palette: {wall: 0xdcd0b8, accent: 0xb8ac94, glass: 0x48586c, material: 'concrete'},
  volumes: {
    pavilion: [{size: 14, plan: 'round', height: 2.6, facade: 'ribbons'}],
    tower: [
      {size: 4.4, sides: 12, height: 50, pattern: 'flutes'},
      {size: 6, plan: 'round', height: 1.6, taper: 2.1},
      {size: 13, height: 2.2, taper: 1.08, facade: 'curtainWall'},
      {size: 14.8, height: 0.7},
      {size: 13, height: 2, facade: 'curtainWall'},
      {size: 13.8, height: 0.8, taper: 0.8},
      {size: 6, height: 1.6},
      {size: 0.7, height: 8, taper: 0.4, finial: 'beacon'},
    ],
  },
});
