import {createBuilding} from '@veduta/painter/models/archetypes';

export const arcDeTriomf = createBuilding({
  palette: {wall: 0xc45c40, trim: 0xecd4a8, roof: 0xd88c58, accent: 0xa84834, material: 'brick'},
  volumes: {
    arch: [
      {size: [19, 8], height: 17, facade: 'gate', opening: [0.56, 0.88]},
      {height: 4.4, parapet: 'balustrade'},
    ],
    turrets: [
      {x: 6.4, z: 4, repeat: 'xz', row: {count: 2, step: [3, 0, 0]}, size: 1.8, sides: 8, height: 23, pattern: 'stripes', roof: {type: 'bulbousDome', height: 2.2}, finial: 'ball'},
    ],
    palms: [{x: 13, z: 8, repeat: 'x', part: 'palm', height: 10}],
  },
  features: [
    {type: 'relief', on: 'arch', size: [10.6, 3.2], y: 17.4},
    {type: 'coatOfArms', on: 'arch', size: [3.4, 4], y: 21},
  ],
});
