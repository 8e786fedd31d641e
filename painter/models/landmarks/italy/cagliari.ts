import {createBuilding} from '@veduta/painter/models/archetypes';

export const saintRemyBastion = createBuilding({
  palette: {wall: 0xecdcb8},
  volumes: {
    bastion: [
      {size: [32, 14], height: 6, pattern: 'rusticated'},
      {height: 6, facade: 'pilasters', parapet: 'balustrade'},
    ],
    arch: [
      {z: 6.4, size: [11, 4.4], height: 9, pattern: 'rusticated'},
      {height: 11, facade: 'gate', opening: [0.5, 0.82]},
      {height: 1.6, parapet: 'balustrade'},
    ],
    landing: [{z: 10, size: [20, 4], height: 5, pattern: 'rusticated', parapet: 'balustrade'}],
    palms: [{on: 'bastion', x: 11, z: -1, repeat: 'x', part: 'palm', height: 8}],
  },
  features: [
    {type: 'column', on: 'arch', size: [0.9, 10], x: [-4.8, -3.5, 3.5, 4.8], y: 9},
    {type: 'stairs', on: 'landing', size: [5, 5], x: [-7, 7]},
    {type: 'niche', on: 'landing', size: [3, 4]},
  ],
});
