import {createBuilding} from '@veduta/painter/models/archetypes';

export const virginOfElPanecillo = createBuilding({
  isSacred: true,
  hill: {height: 10, cover: 'grass', summitRadius: 10},
  palette: {wall: 0xb8ac9c, accent: 0xccd4dc},
  volumes: {
    virgin: [
      {size: 8, sides: 8, height: 5, facade: 'loggia', parapet: 'gallery'},
      {size: 6, plan: 'round', height: 0.4, color: 'accent', roof: {type: 'dome', height: 3, color: 'accent'}},
      {statue: 'figure', height: 18, color: 'accent', hasWings: true, headdress: 'halo', rightArm: 'bent'},
    ],
  },
});

export const basilica = createBuilding({
  isSacred: true,
  palette: {wall: 0xbcb4a8, roof: 0x88a0ac, arch: 'pointed'},
  volumes: {
    aisles: [{size: [13, 27], height: 7, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{on: 'aisles', size: [7, 27], height: 6, facade: 'lancets', roof: {type: 'gable', height: 4}}],
    fleche: [{y: 15, z: -6, size: 3.4, sides: 8, height: 6, facade: 'belfry', roof: {type: 'spire', height: 9, color: 'wall'}}],
    front: [{against: 'aisles', size: [5.4, 3], height: 16, roof: {type: 'gable', height: 4, ridge: 'z'}}],
    towers: [
      {x: 5.2, z: 14, repeat: 'x', size: 5, height: 18, facade: 'lancets', bays: 1, rows: 2},
      {height: 4.4, facade: 'clocks'},
      {size: 4.4, height: 6, facade: 'belfry', corners: 'pinnacles', roof: {type: 'spire', height: 11, sides: 8, color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'rose', on: 'front', size: 4.2, y: 12},
    {type: 'portal', on: 'front', size: [4, 7]},
  ],
});

export const mitadDelMundo = createBuilding({
  apron: 'garden',
  palette: {wall: 0xa88c74},
  volumes: {
    monument: [
      {size: 20, height: 1.4, taper: 0.86, facade: 'steps'},
      {size: 11, height: 21, taper: 0.66, pattern: 'ashlar'},
      {size: 8.4, height: 1.2},
      {size: 3.6, height: 1.2},
      {part: 'sphere', height: 6, color: 0xa8a078},
    ],
    equatorLine: [{z: 13, size: [0.9, 8], height: 0.2, color: 0xf8d028, hasCornice: false}],
  },
  features: [
    {type: 'portal', on: 'monument', size: [2.4, 3.6], y: 1.4},
    {type: 'panel', on: 'monument', size: [3.6, 3], y: 10, faces: 'all'},
  ],
});
