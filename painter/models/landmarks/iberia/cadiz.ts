import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf0e8d8, accent: 0xd4b488, roof: 0xece4d4},
  volumes: {
    nave: [
      {size: [19, 25], height: 9, color: 'accent', facade: 'pilasters', parapet: 'balustrade'},
      {size: [11, 24], height: 4, facade: 'oculi'},
    ],
    dome: [{on: 'nave', z: -5, size: 10.6, sides: 16, height: 5.4, facade: 'pilasters', roof: {type: 'dome', height: 6, color: 0xf0c040}, finial: 'ball'}],
    front: [
      {against: 'nave', size: [13, 3], height: 9, color: 'accent', facade: 'pairedColumns', bays: 3},
      {height: 7, roof: {type: 'pediment', height: 3, ridge: 'z'}, corners: 'statues'},
    ],
    towers: [
      {x: 9.4, z: 13.6, repeat: 'x', size: 6, sides: 8, height: 9, color: 'accent', pattern: 'ashlar'},
      {height: 8, facade: 'pilasters', parapet: 'gallery'},
      {size: 5, height: 6.4, facade: 'belfry', roof: {type: 'dome', height: 3.4}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'niche', on: 'front', size: [6.6, 6.6], y: 9.2},
    {type: 'portal', on: 'front', size: [3.4, 6], z: 0.4},
  ],
});
