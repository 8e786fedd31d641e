import {createBuilding} from '@veduta/painter/models/archetypes';

export const zytglogge = createBuilding({
  palette: {wall: 0xc4c0a0, roof: 0x9c5c44, accent: 0x5c7458},
  volumes: {
    tower: [
      {size: 9, height: 19, pattern: 'quoins', roof: {type: 'concave', height: 8, size: 11}},
      {size: 2.2, sides: 8, height: 3, facade: 'belfry', color: 'copper', roof: {type: 'concave', height: 7}, finial: 'spike'},
    ],
    houses: [
      {x: 9, z: -1, repeat: 'x', size: [9, 8], height: 3.4, facade: 'loggia'},
      {height: 7, facade: 'shuttered', roof: {type: 'gable', height: 3.6, dormers: 1}},
    ],
  },
  features: [
    {type: 'clock', on: 'tower', size: 6.6, y: 14.8, color: 'gold'},
    {type: 'rose', on: 'tower', size: 4, y: 8, color: 'gold'},
    {type: 'portal', on: 'tower', size: [4, 5]},
  ],
});

export const federalPalace = createBuilding({
  palette: {wall: 0xc4c4a4, roof: 0x68ac98},
  volumes: {
    wings: [{size: [40, 9], height: 8, facade: 'arches', rows: 3, roof: {type: 'hip', height: 2, color: 0x788088}}],
    parliament: [
      {size: [20, 16], height: 4, pattern: 'rusticated', facade: 'arches'},
      {height: 8, facade: 'pilasters', parapet: 'balustrade'},
    ],
    dome: [
      {on: 'parliament', z: -1, size: 10, height: 7, facade: 'arches', bays: 5, roof: {type: 'dome', height: 7, sides: 8, ribs: 'gold'}},
      {size: 2, sides: 8, height: 2, color: 'gold', facade: 'belfry', finial: 'cross'},
    ],
    towers: [{x: 9, z: 6.6, repeat: 'x', size: 4.6, height: 15.6, facade: 'arches', rows: 3, bays: 2, roof: {type: 'dome', height: 3.2, ribs: 'gold'}, flag: 'CH'}],
  },
  features: [{type: 'portico', on: 'parliament', size: [11, 7], y: 4, columns: 6}],
});
