import {createBuilding} from '@veduta/painter/models/archetypes';

export const arcoDaVila = createBuilding({
  palette: {wall: 0xf8f4e8, trim: 0xccbc9c, roof: 0xc87450, material: 'plaster'},
  volumes: {
    gate: [
      {size: [13, 5], height: 12, pattern: 'quoins', parapet: 'urns'},
      {z: 1.4, size: [4.6, 2], height: 3.4},
      {height: 4.4, facade: 'viaduct', bays: 1, roof: {type: 'pediment', height: 1.4, ridge: 'z', color: 'trim'}},
      {size: 2.4, sides: 8, height: 0.6, color: 'wood', hasCornice: false},
      {statue: 'bird', height: 2.6, color: 'white'},
    ],
    houses: [{x: 11, z: -0.6, repeat: 'x', size: [9, 6], height: 8, facade: 'pedimented', roof: {type: 'hip', height: 2.6}}],
  },
  features: [
    {type: 'portal', on: 'gate', size: [4, 6]},
    {type: 'column', on: 'gate', size: [0.8, 6.4], x: [-3, 3]},
    {type: 'statue', on: 'gate', size: [1.4, 3.2], y: 7},
    {type: 'window', on: 'gate', size: [1.4, 2.4], x: [-4.2, 4.2], y: 7.6},
    {type: 'pediment', on: 'gate', size: [6, 1.6], y: 10.4},
    {type: 'clock', on: 'gate', size: 2.4, y: 13.8},
  ],
});
