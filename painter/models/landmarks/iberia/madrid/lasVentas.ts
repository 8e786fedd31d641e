import {createStadium} from '@veduta/painter/models/archetypes';

export const lasVentas = createStadium({
  palette: {wall: 0xc86c48, trim: 0xe8c8a0, accent: 0xc8c0b0, roof: 0xb86040, material: 'brick'},
  bowl: {size: [30, 30], plan: 'round', height: 10, facade: 'loggia', rows: 3, bays: 11},
  field: 'sand',
  volumes: {
    gate: [{z: 15, size: [8, 4], height: 15, parapet: 'battlements', flag: 'ES'}],
    gateTowers: [{x: 5, z: 15, repeat: 'x', size: [3, 4.6], height: 13.4, facade: 'belfry', rows: 3, bays: 1, corners: 'pinnacles'}],
  },
  features: [
    {type: 'iwan', on: 'gate', size: [5, 8]},
    {type: 'archedWindow', on: 'gate', size: [1.2, 2.6], x: [-2, 0, 2], y: 9},
    {type: 'panel', on: 'gate', size: [6, 1.2], y: 12.6, color: 0x4c84b8},
  ],
});
