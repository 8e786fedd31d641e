import {createBuilding} from '@veduta/painter/models/archetypes';

export const monticello = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb85c44, trim: 0xfaf8f0, roof: 0xdcdcd8, material: 'brick'},
  volumes: {
    house: [{size: [32, 13], chamfer: 2.4, height: 6.4, facade: 'windows', rows: 1, parapet: 'balustrade', roof: {type: 'hip', height: 1.4}}],
    dome: [
      {z: 4, size: 11, sides: 8, height: 8},
      {height: 3.4, facade: 'oculi', roof: {type: 'dome', height: 3.6}},
    ],
    porch: [{z: 8, size: [10, 3], height: 6.4}],
  },
  features: [{type: 'portico', on: 'porch', size: [11, 6], columns: 4}],
});

export const rotunda = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb85c44, trim: 0xfaf8f0, roof: 0xf4f4f0, material: 'brick'},
  volumes: {
    drum: [
      {size: 19, sides: 24, height: 13, facade: 'windows', rows: 2, bays: 12},
      {size: 18, height: 1.4, taper: 0.9, facade: 'steps', color: 'trim', roof: {type: 'dome', height: 5.6}},
    ],
    porch: [{z: 8, size: [12, 4], height: 11.6}],
    wings: [{x: 14, z: 6, repeat: 'x', size: [11, 5], height: 3, facade: 'loggia', parapet: 'balustrade'}],
  },
  features: [
    {type: 'portico', on: 'porch', size: [13, 8.4], y: 2.6, columns: 6},
    {type: 'stairs', on: 'porch', size: [13, 2.6], z: 3},
  ],
});
