import {createBuilding} from '@veduta/painter/models/archetypes';

export const palace = createBuilding({
  palette: {wall: 0xfaf6e8, roof: 0xc0b8ac},
  volumes: {
    palace: [
      {z: -5, size: [30, 14], height: 10, facade: 'windows', rows: 2},
      {size: [22, 10], height: 1.6},
    ],
    portico: [
      {z: 3, size: [13, 3.4], height: 1.6},
      {height: 8.6, facade: 'colonnade', bays: 4},
      {height: 2.6, flag: [[0xf8d028], [0x209848]]},
    ],
    obelisk: [{x: -9, z: 14, part: 'obelisk', size: 2.4, height: 15}],
    fountain: [{x: 5, z: 14, part: 'fountain', size: 8, height: 4}],
    palms: [{x: 17, z: 6, repeat: 'x', part: 'palm', height: 14, size: 6}],
  },
  features: [{type: 'stairs', on: 'portico', size: [13, 1.6]}],
});
