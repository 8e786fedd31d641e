import {createBuilding} from '@veduta/painter/models/archetypes';

export const chapultepecCastle = createBuilding({
  hill: {height: 10, cover: 'forest', summitRadius: 17},
  palette: {wall: 0xe4ccb0, roof: 0xb8b0a4},
  volumes: {
    palace: [
      {x: -5, size: [19, 9], height: 4.4, facade: 'loggia'},
      {height: 4.4, facade: 'pedimented', parapet: 'balustrade'},
    ],
    entrance: [{x: -5, z: 5, size: [6, 2.6], height: 10, facade: 'arches', rows: 2, roof: {type: 'pediment', height: 1.6, ridge: 'z'}}],
    alcazar: [
      {x: 9, size: [11, 14], height: 4.4, facade: 'colonnade', parapet: 'balustrade'},
      {size: [9, 12], height: 0.3, color: 'lawn'},
    ],
    watchtower: [{x: 9, y: 4.6, size: 4.4, sides: 12, height: 10, facade: 'arches', rows: 2, parapet: 'gallery', flag: 'MX'}],
  },
});
