import {createBuilding} from '@veduta/painter/models/archetypes';

export const royalPalace = createBuilding({
  palette: {wall: 0xe4e0d8, trim: 0xfaf6ec, roof: 0x8894a4},
  volumes: {
    palace: [
      {size: [36, 26], thickness: 7, height: 4.6, pattern: 'rusticated', facade: 'windows', color: 0xc8c4bc},
      {height: 8, facade: 'pedimented', parapet: 'urns', roof: {type: 'hip', height: 1.6}},
    ],
    pavilions: [
      {x: 15.4, z: 10.4, repeat: 'xz', size: 6.6, height: 4.6, pattern: 'rusticated', facade: 'windows', color: 0xc8c4bc},
      {height: 8.4, facade: 'pilasters', bays: 3, parapet: 'balustrade'},
    ],
    center: [
      {z: 12.6, size: [11, 3], height: 4.6, facade: 'loggia', bays: 3},
      {height: 8.2, facade: 'colonnade', bays: 5, corners: 'statues'},
      {size: [7, 2], height: 3.6, flag: 'ES'},
    ],
    chapel: [{y: 12, z: -9, size: 7, sides: 16, height: 3.6, facade: 'oculi', roof: {type: 'dome', height: 4.6, ribs: 'trim'}, finial: 'lantern'}],
  },
  features: [{type: 'clock', on: 'center', size: 2.6, y: 14.6}],
});
