import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const pyramid = createBuilding({
  palette: {wall: 0xc8d0d8, glass: 0xb0c4d8, material: 'metal'},
  volumes: {
    pyramid: [
      {size: 32, height: 1.4, color: 'granite'},
      {size: 31, height: 19, taper: 0.22, facade: 'curtainWall'},
      {height: 5.4, taper: 0, facade: 'curtainWall', color: 0x487ca0},
    ],
    lookout: [{y: 19.6, size: 9.4, height: 0.4, parapet: 'balustrade'}],
    lodge: [{z: 15, size: [10, 6], height: 4, facade: 'loggia', color: 'wood', roof: {type: 'gable', height: 2.6, ridge: 'z', color: 0x487858}}],
  },
});

export const hernandoDeSotoBridge = createBridge({
  palette: {wall: 0xc8c4b8, accent: 0xdce0e4},
  structure: {type: 'arch', height: 11, ribs: 'trussed', count: 2, isTied: true, coverage: 0.94},
});

export const graceland = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd8c4a0, trim: 0xfaf8f0, accent: 0x38604c, roof: 0x686c70},
  volumes: {
    house: [{size: [24, 11], height: 9.4, facade: 'shuttered', pattern: 'ashlar', rows: 2, bays: 5, roof: {type: 'gable', height: 3.4}}],
    wings: [{x: 15.6, repeat: 'x', size: [7.4, 9], height: 4.6, facade: 'windows', color: 'trim', roof: {type: 'hip', height: 1.4}}],
    lions: [
      {x: 4.6, z: 11, repeat: 'x', size: [1.6, 2.6], height: 1, color: 'trim'},
      {statue: 'lion', height: 1.6, color: 'white'},
    ],
    chimneys: [{x: 11, y: 10, repeat: 'x', size: [1.2, 2], height: 4.4}],
  },
  features: [
    {type: 'portico', on: 'house', size: [10, 8.6], y: 0.8, columns: 4},
    {type: 'stairs', on: 'house', size: [6, 0.8], z: 3},
  ],
});
