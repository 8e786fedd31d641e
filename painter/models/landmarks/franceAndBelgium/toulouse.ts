import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const capitole = createBuilding({
  palette: {wall: 0xd88468, trim: 0xf2e6d0, accent: 0xf2e6d0, roof: 0xc07858, material: 'brick'},
  volumes: {
    palace: [
      {size: [40, 10], height: 4, facade: 'arches', pattern: 'stripes'},
      {height: 7, facade: 'pilasters', rows: 2, parapet: 'balustrade', roof: {type: 'hip', height: 2}},
    ],
    center: [
      {against: 'palace', size: [11, 2], height: 4, facade: 'loggia', bays: 3, pattern: 'stripes'},
      {height: 7.6, facade: 'colonnade', bays: 8, corners: 'statues', roof: {type: 'pediment', height: 3, ridge: 'z'}, flag: 'FR'},
    ],
    pavilions: [
      {against: 'palace', x: 16.6, repeat: 'x', size: [7, 1.4], height: 4, facade: 'loggia', bays: 3, pattern: 'stripes'},
      {height: 7.6, facade: 'pilasters', rows: 2, roof: {type: 'barrel', height: 2, ridge: 'z', color: 'trim'}},
      {statue: 'figure', height: 3, color: 'trim'},
    ],
    square: [{z: 14, size: [30, 13], height: 0.2, color: 0xd8bcac, hasCornice: false}],
    occitanCross: [
      {
        on: 'square',
        repeat: 4,
        path: listPoints([-0.9, 0, 0.9], [-1.2, 0, 3.4], [-2.4, 0, 4.8], [-0.8, 0, 4.6], [0, 0, 5.8], [0.8, 0, 4.6], [2.4, 0, 4.8], [1.2, 0, 3.4], [0.9, 0, 0.9]),
        thickness: 0.35,
        color: 'gold',
      },
    ],
  },
});

export const saintSernin = createBuilding({
  isSacred: true,
  palette: {wall: 0xd48464, trim: 0xecd4b4, roof: 0xb87050, material: 'brick'},
  volumes: {
    aisles: [{x: -6, size: [22, 13], height: 6.4, facade: 'arches', rows: 2, roof: {type: 'hip', height: 2}}],
    nave: [{x: -3, size: [28.4, 7], height: 10, facade: 'arches', rows: 3, roof: {type: 'gable', height: 2}}],
    transept: [{x: 5, size: [7.4, 22], height: 9.8, facade: 'arches', rows: 2, pattern: 'quoins', roof: {type: 'gable', height: 2}}],
    ambulatory: [
      {x: 11, size: 11, sides: 12, height: 5.6, facade: 'arches', roof: {type: 'pyramid', height: 2}},
      {size: 7, height: 2.6, facade: 'arches', roof: {type: 'pyramid', height: 1.6}},
    ],
    chapels: [{on: 'ambulatory', x: 6, y: -10.2, repeat: 7, size: 3.4, sides: 8, height: 4, facade: 'arches', roof: {type: 'pyramid', height: 1.2}}],
    tower: [
      {x: 5, y: 11, size: 7.4, sides: 8, height: 3.8, tiers: 5, shrink: 0.9, facade: 'belfry', bays: 16},
      {height: 0.6, parapet: 'gallery', roof: {type: 'spire', height: 10, size: 4, color: 'wall'}, finial: 'cross'},
    ],
  },
});
