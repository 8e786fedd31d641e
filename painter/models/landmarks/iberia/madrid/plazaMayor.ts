import {createBuilding} from '@veduta/painter/models/archetypes';

export const plazaMayor = createBuilding({
  palette: {wall: 0xc04c3c, trim: 0xf0e8d8, roof: 0x606c80, accent: 0xf0e8d8, material: 'plaster'},
  volumes: {
    range: [
      {z: -8, size: [38, 6], height: 3.4, facade: 'loggia', color: 0xc8c0b0},
      {height: 7.4, facade: 'shuttered', roof: {type: 'gable', height: 2.6, dormers: 1}},
    ],
    wings: [
      {x: 16.6, z: 0.6, repeat: 'x', size: [5, 11], height: 3.4, facade: 'loggia', color: 0xc8c0b0},
      {height: 7.2, facade: 'shuttered', roof: {type: 'hip', height: 2.4, dormers: 1}},
    ],
    bakeryHouse: [
      {z: -7.4, size: [12, 6], height: 3.6, facade: 'loggia', color: 0xc8c0b0},
      {height: 7.8, color: 0xe8b878, facade: 'windows', pattern: 'speckle', roof: {type: 'gable', height: 2.8, dormers: 1}},
    ],
    towers: [
      {x: 7.6, z: -6.2, repeat: 'x', size: 4.2, height: 15.4, color: 0xe8b878, facade: 'windows', pattern: 'quoins', roof: {type: 'concave', height: 3}},
      {size: 1.4, height: 1.8, color: 'roof', facade: 'belfry', roof: {type: 'spire', height: 5}, finial: 'ball'},
    ],
    king: [
      {z: 6, size: [2.4, 3.6], height: 3, color: 'trim'},
      {statue: 'equestrian', height: 5},
    ],
  },
  features: [{type: 'coatOfArms', on: 'bakeryHouse', size: [2.6, 3.2], y: 11}],
});
