import {createBuilding} from '@veduta/painter/models/archetypes';

export const saoFranciscoChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xfcf8ec, trim: 0xd0a060, roof: 0xb86040, material: 'plaster'},
  volumes: {
    nave: [{size: [11, 23], height: 10, facade: 'windows', rows: 1, roof: {type: 'gable', height: 3.4}}],
    front: [{against: 'nave', size: [8, 3], height: 12, roof: {type: 'dutchGable', height: 4, ridge: 'z'}, finial: 'cross'}],
    towers: [
      {x: 5.8, z: 10, repeat: 'x', size: 4.6, plan: 'round', height: 12.4},
      {size: 4.4, sides: 8, height: 4.6, facade: 'belfry', roof: {type: 'bellDome', height: 3, color: 'wall'}},
      {part: 'obelisk', size: 0.8, height: 3, color: 'trim'},
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [3, 5.4], color: 0x889888},
    {type: 'coatOfArms', on: 'front', size: [2.8, 3.4], y: 8, color: 0x889888},
    {type: 'window', on: 'front', size: [1.2, 2.4], x: [-2.4, 2.4], y: 6.4},
    {type: 'column', on: 'front', size: [0.8, 12], x: [-3.8, 3.8]},
  ],
});

export const inconfidenciaMuseum = createBuilding({
  palette: {wall: 0xfcf8ec, trim: 0xc8a470, roof: 0xb86040, material: 'plaster'},
  volumes: {
    hall: [{size: [28, 14], height: 10, facade: 'pedimented', pattern: 'quoins', rows: 2, parapet: 'balustrade', corners: 'statues', roof: {type: 'hip', height: 2.4}}],
    tower: [
      {z: 5.4, size: 5, height: 12},
      {height: 3.4, facade: 'clocks'},
      {height: 4, facade: 'belfry', bays: 1, corners: 'urns', roof: {type: 'bellDome', height: 2.6, color: 'wall'}},
    ],
    tiradentes: [
      {x: -7, z: 17, size: 3.4, height: 3, color: 'granite'},
      {size: 1.6, height: 8, taper: 0.7, color: 'granite'},
      {statue: 'figure', height: 3},
    ],
  },
  features: [
    {type: 'stairs', on: 'tower', size: [11, 2.6]},
    {type: 'portal', on: 'tower', size: [3, 4.4], y: 2.6},
    {type: 'pediment', on: 'tower', size: [7, 2], y: 9.6},
  ],
});
