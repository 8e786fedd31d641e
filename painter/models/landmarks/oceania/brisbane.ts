import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const storyBridge = createBridge({length: [50, 60], palette: {wall: 0xc8c0b0, accent: 0xa0a8b0}, structure: {type: 'truss', profile: 'cantilever', height: 14, count: 2}});

export const cityHall = createBuilding({
  palette: {wall: 0xe0c49c, roof: 0x78ac98},
  volumes: {
    hall: [
      {size: [32, 22], height: 3, pattern: 'rusticated', facade: 'windows'},
      {height: 7, facade: 'colonnade', parapet: 'balustrade'},
    ],
    dome: [{on: 'hall', z: -3, size: 14, plan: 'round', height: 1.4, roof: {type: 'dome', height: 3.6, ribs: 'roof'}}],
    tower: [
      {z: 7.6, size: 5.6, height: 27, pattern: 'quoins', facade: 'slits', bays: 1},
      {height: 5, facade: 'clocks'},
      {size: 5, height: 4.4, facade: 'colonnade', bays: 3, roof: {type: 'pyramid', height: 6.6}, finial: 'ball'},
    ],
    palms: [{x: 12, z: 15, repeat: 'x', part: 'palm', height: 9}],
  },
  features: [{type: 'portico', on: 'hall', size: [13, 9.6], columns: 8}],
});
