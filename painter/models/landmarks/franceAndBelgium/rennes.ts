import {createBuilding} from '@veduta/painter/models/archetypes';

export const cityHall = createBuilding({
  palette: {wall: 0xecdcb8, roof: 0x606c80},
  volumes: {
    pavilions: [
      {x: 12, z: 2, repeat: 'x', size: [11, 12], height: 4, color: 0xc0b4a0, facade: 'arches', pattern: 'rusticated'},
      {height: 7, facade: 'pedimented', roof: {type: 'mansard', height: 4}},
    ],
    concaveFront: [{z: 1, size: [19, 8], plan: 'crescent', thickness: 3, height: 10.8, facade: 'arches', rows: 2, parapet: 'balustrade'}],
    belfry: [
      {z: -1, size: 6, height: 14, facade: 'pairedColumns', bays: 1, corners: 'urns'},
      {size: 5, sides: 8, height: 5.4, facade: 'belfry'},
      {size: 3.8, sides: 4, height: 3.6, facade: 'clocks', roof: {type: 'onionDome', height: 5.4, sides: 8, ribs: 'gold'}, finial: 'spike'},
    ],
  },
  features: [
    {type: 'niche', on: 'belfry', size: [3, 7], y: 2, z: 0.4},
    {type: 'pediment', on: 'belfry', size: [7, 2], y: 11, z: 0.5},
  ],
});
