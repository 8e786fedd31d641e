import {createBuilding} from '@veduta/painter/models/archetypes';

export const guadalupeChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xc87858, trim: 0xf8f0dc, roof: 0xb86044},
  volumes: {
    nave: [{size: [14, 20], height: 9, facade: 'arches', color: 'trim', roof: {type: 'gable', height: 3}}],
    tower: [
      {z: 10, size: 6.4, height: 13, pattern: 'quoins'},
      {height: 5, facade: 'belfry', bays: 2},
      {size: 5.4, height: 4.6, facade: 'clocks', corners: 'statues'},
      {size: 5, sides: 8, height: 1, color: 'gold', roof: {type: 'bulbousDome', height: 5.6, isOpenwork: true, color: 'gold', ribs: 'gold'}, finial: 'cross'},
    ],
    sideTowers: [
      {x: 6.4, z: 9.6, repeat: 'x', size: 3.4, height: 10, pattern: 'quoins'},
      {size: 3, sides: 8, height: 3, facade: 'belfry', roof: {type: 'dome', height: 2, color: 'trim'}},
    ],
  },
  features: [
    {type: 'portal', on: 'tower', size: [3.4, 5.6]},
    {type: 'rose', on: 'tower', size: 2.6, y: 9},
  ],
});
