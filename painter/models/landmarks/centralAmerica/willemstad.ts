import {createBuilding} from '@veduta/painter/models/archetypes';

export const handelskade = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf8cc40, trim: 0xfcfaf4, roof: 0xd86038, material: 'plaster'},
  volumes: {
    penhaBuilding: [
      {x: 14.4, size: [8, 11], height: 3.4, facade: 'loggia', bays: 3},
      {height: 6.4, facade: 'arches', rows: 2, roof: {type: 'dutchGable', height: 5, ridge: 'z'}},
    ],
    blueHouse: [{x: 6.8, size: [7.2, 11], height: 9, facade: 'windows', color: 0x58a8e0, roof: {type: 'dutchGable', height: 4, ridge: 'z'}}],
    pinkHouse: [{x: -0.4, size: [7.2, 11], height: 10.6, facade: 'windows', color: 0xf090a8, roof: {type: 'hip', height: 3, dormers: 1}}],
    greenHouse: [{x: -7.6, size: [7.2, 11], height: 8.6, facade: 'windows', color: 0x70c8a0, roof: {type: 'dutchGable', height: 4.4, ridge: 'z'}}],
    orangeHouse: [{x: -14.8, size: [7.2, 11], height: 10, facade: 'windows', color: 0xf09848, roof: {type: 'steppedGable', height: 4, ridge: 'z'}}],
  },
});
