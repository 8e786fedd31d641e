import {createBuilding} from '@veduta/painter/models/archetypes';

export const palaceOfParliament = createBuilding({
  apron: 'garden',
  palette: {wall: 0xeadfc6, roof: 0xc0b8a8},
  volumes: {
    palace: [
      {size: [38, 20], height: 4, facade: 'windows'},
      {height: 5, facade: 'arches'},
      {size: [27, 16], height: 5.4, facade: 'piers'},
      {size: [15, 12], height: 6, facade: 'pilasters', flag: [[0x2048a0, 0xfcd116, 0xce1126]]},
    ],
    cornerWings: [
      {x: 17, z: 9, repeat: 'xz', size: 8, height: 4, facade: 'windows'},
      {height: 6.4, facade: 'pilasters'},
    ],
    entrance: [{z: 10.5, size: [13, 3], height: 10, facade: 'colonnade'}],
  },
});

export const athenaeum = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf0e0bc, roof: 0x84909c},
  volumes: {
    foyer: [{z: 6, size: [24, 8], height: 9, facade: 'pilasters', roof: {type: 'hip', height: 1.6}}],
    rotunda: [
      {size: 17, sides: 20, height: 12},
      {size: 16, height: 3.4, facade: 'oculi', parapet: 'urns', roof: {type: 'dome', height: 5, ribs: 'trim'}},
      {size: 3, height: 1, color: 'roof', roof: {type: 'bellDome', height: 2.4}, finial: 'spike'},
    ],
  },
  features: [
    {type: 'portico', on: 'foyer', size: [15, 8], columns: 6, y: 1},
    {type: 'stairs', on: 'foyer', size: [15, 1], z: 3},
  ],
});
