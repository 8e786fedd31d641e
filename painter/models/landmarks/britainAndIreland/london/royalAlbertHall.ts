import {createBuilding} from '@veduta/painter/models/archetypes';

export const royalAlbertHall = createBuilding({
  apron: 'round',
  palette: {wall: 0xb8583c, trim: 0xecd0a0, roof: 0xa8bcc4, accent: 0xb88858, material: 'brick'},
  volumes: {
    rotunda: [
      {size: [29, 26], plan: 'round', height: 10, facade: 'arches', rows: 2, parapet: 'gallery'},
      {size: [27.4, 24.4], height: 2, facade: 'windows'},
      {height: 2.2, color: 'trim', pattern: 'speckle'},
      {size: [25, 22], height: 0.8, roof: {type: 'dome', height: 5, ribs: 'white'}},
      {size: 5, height: 1, color: 'roof', roof: {type: 'dome', height: 1}},
    ],
    porches: [{z: 13.6, repeat: 4, size: [7.6, 5], height: 8.6, pattern: 'quoins', roof: {type: 'pediment', height: 2, ridge: 'z'}}],
  },
  features: [{type: 'portal', on: 'porches', size: [4.4, 7]}],
});
