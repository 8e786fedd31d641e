import {createBuilding} from '@veduta/painter/models/archetypes';

export const hofburg = createBuilding({
  palette: {wall: 0xf2ead8, roof: 0x64b49c},
  volumes: {
    gate: [
      {size: [13, 10], height: 5.4, pattern: 'rusticated'},
      {height: 8.6, facade: 'pairedColumns', bays: 3, parapet: 'statues'},
    ],
    dome: [
      {on: 'gate', size: 10, sides: 16, height: 3, facade: 'oculi', roof: {type: 'dome', height: 7.4, ribs: 'gold', dormers: 1}},
      {size: 2.4, height: 1, color: 'gold', roof: {type: 'bellDome', height: 2}, finial: 'ball'},
    ],
    wings: [
      {x: 10.6, z: 2.4, yaw: -28, repeat: 'x', size: [12, 7], height: 5.2, pattern: 'rusticated', facade: 'windows'},
      {height: 7, facade: 'pedimented', parapet: 'balustrade', roof: {type: 'hip', height: 1.6}},
    ],
    pavilions: [
      {x: 16.4, z: 6.6, yaw: -28, repeat: 'x', size: 7, height: 5.4, pattern: 'rusticated', facade: 'niches', bays: 1, rows: 1},
      {height: 7.6, facade: 'pilasters', bays: 2, corners: 'urns'},
      {size: 5.6, sides: 12, height: 1.2, roof: {type: 'dome', height: 4, ribs: 'gold'}, finial: 'ball'},
    ],
  },
  features: [
    {type: 'portal', on: 'gate', size: [4, 8], z: 0.4},
    {type: 'statue', on: 'gate', size: [1.8, 4.4], x: [-5.2, -3.2, 3.2, 5.2]},
  ],
});
