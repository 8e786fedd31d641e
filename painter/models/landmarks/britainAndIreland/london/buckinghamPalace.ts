import {createBuilding} from '@veduta/painter/models/archetypes';

export const buckinghamPalace = createBuilding({
  palette: {wall: 0xe4dcc8},
  volumes: {
    forecourt: [{z: 11, size: [38, 14], height: 0.2, color: 0xc47c6c, hasCornice: false}],
    quadrangle: [
      {z: -6, size: [38, 19], thickness: 5.4, height: 3.6, pattern: 'rusticated', facade: 'windows'},
      {height: 8, facade: 'pedimented', parapet: 'balustrade'},
    ],
    center: [
      {z: 2.6, size: [10, 4], height: 3.8, facade: 'loggia', bays: 3},
      {height: 8.4, facade: 'colonnade', bays: 5, roof: {type: 'pediment', height: 2.6, ridge: 'z'}, flag: 'GB'},
    ],
    pavilions: [
      {x: 16, z: 2.4, repeat: 'x', size: [6.6, 4], height: 3.8, pattern: 'rusticated', facade: 'windows'},
      {height: 8.2, facade: 'colonnade', bays: 3, roof: {type: 'pediment', height: 2, ridge: 'z'}},
    ],
    victoriaMemorial: [
      {z: 13, size: 9, plan: 'round', height: 1.4, taper: 0.7, facade: 'steps', color: 'white'},
      {size: 2.8, sides: 4, height: 3.4, facade: 'niches', bays: 1, color: 'white'},
      {size: 1.8, height: 2.4, color: 'white'},
      {statue: 'figure', height: 4, hasWings: true, rightArm: 'raised', color: 'gold'},
    ],
  },
  features: [{type: 'balcony', on: 'center', size: [6, 1], y: 4, color: 0xb02c38}],
});
