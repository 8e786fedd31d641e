import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const towerBridge = createBridge({
  palette: {wall: 0xd0c8b8, accent: 0xe8b838},
  structure: {type: 'lift', height: 17, coverage: 0.4},
});

export const stateCapitol = createBuilding({
  apron: 'garden',
  palette: {wall: 0xfaf8f0, roof: 0x68686c},
  volumes: {
    hall: [
      {size: [36, 12], height: 3.2, pattern: 'rusticated', facade: 'arches', color: 0xc0bcb8},
      {height: 7, facade: 'pilasters', parapet: 'balustrade'},
    ],
    center: [
      {size: [13, 15], height: 11},
      {size: 11.4, sides: 20, height: 5, facade: 'colonnade', parapet: 'balustrade'},
      {size: 9, height: 3.6, facade: 'pilasters', roof: {type: 'dome', height: 5.4, ribs: 'trim'}},
      {size: 2.4, sides: 8, height: 3, facade: 'columns', roof: {type: 'dome', height: 1.4, color: 'gold'}, finial: 'ball'},
    ],
    palms: [{x: 14, z: 11, repeat: 'x', part: 'palm', height: 15, size: 6}],
  },
  features: [
    {type: 'portico', on: 'center', size: [12.6, 6.6], y: 3.2, columns: 8},
    {type: 'stairs', on: 'center', size: [9, 2], z: 3},
  ],
});
