import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const camelbackMountain = createMountain({
  cover: 'dry',
  rock: 0xc08460,
  treeLine: 5,
  masses: [{skyline: listPoints([-43, 0], [-36, 11], [-31, 16], [-26, 15], [-20, 8], [-13, 9], [-4, 20], [5, 28], [11, 27], [20, 17], [31, 8], [43, 0]), depth: 36}],
});

export const tovreaCastle = createBuilding({
  hill: {height: 4, cover: 'dry', summitRadius: 17},
  palette: {wall: 0xf0e0c0, roof: 0xd8c8a8, accent: 0x60904c},
  volumes: {
    castle: [
      {size: 21, sides: 8, height: 4.4, facade: 'windows', parapet: 'battlements'},
      {size: 14, height: 4.2, facade: 'windows', parapet: 'battlements'},
      {size: 7.4, height: 4, facade: 'windows', parapet: 'battlements'},
      {size: 3.6, height: 1.6, roof: {type: 'dome', height: 2}, flag: 'US'},
    ],
    saguaroTrunks: [{z: 14, repeat: 9, path: listPoints([0, 0, 0], [0, 6.4, 0]), thickness: [1, 0.8], color: 'accent'}],
    saguaroArms: [{z: 14, repeat: 9, path: listPoints([-1.5, 4.8, 0], [-1.3, 3, 0], [0, 2.6, 0], [1.3, 3.2, 0], [1.5, 5.4, 0]), isSmooth: true, thickness: 0.7, color: 'accent'}],
  },
});

export const stateCapitol = createBuilding({
  apron: 'garden',
  palette: {wall: 0xdccca8, roof: 0xc87444},
  volumes: {
    hall: [
      {size: [34, 11], height: 3.4, pattern: 'rusticated', facade: 'windows', color: 0xb8b0a8},
      {height: 7, facade: 'windows', roof: {type: 'hip', height: 1.4, color: 0xb8b0a8}},
    ],
    center: [
      {size: [12, 14], height: 11},
      {size: 9.6, sides: 16, height: 2, facade: 'oculi', roof: {type: 'dome', height: 4.6, ribs: 'roof'}},
      {size: 1.6, height: 1, color: 'roof'},
      {statue: 'figure', height: 4, color: 'white', hasWings: true, rightArm: 'raised', rightHand: 'torch'},
    ],
    palms: [{x: 12, z: 10, repeat: 'x', part: 'palm', height: 13, size: 6}],
  },
  features: [{type: 'portico', on: 'center', size: [11, 6.4], y: 3.4, columns: 6}],
});
