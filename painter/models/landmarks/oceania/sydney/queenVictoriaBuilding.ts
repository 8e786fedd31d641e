import {createBuilding} from '@veduta/painter/models/archetypes';

export const queenVictoriaBuilding = createBuilding({
  palette: {wall: 0xd8ac74, roof: 0x68b09c},
  volumes: {
    arcade: [
      {size: [40, 13], height: 3.4, facade: 'loggia'},
      {height: 5, facade: 'arches'},
      {height: 2.8, facade: 'pairedArches', parapet: 'balustrade', roof: {type: 'barrel', height: 2.4, size: [36, 6]}},
    ],
    entrance: [
      {size: [10, 14.4], height: 13.4, pattern: 'ashlar', corners: 'cupolas'},
      {size: 9.6, sides: 16, height: 4.6, facade: 'arches', roof: {type: 'dome', height: 6.4, ribs: 'roof'}, finial: 'lantern'},
    ],
    cornerDomes: [{on: 'arcade', x: 18, z: 4.8, repeat: 'xz', size: 3.6, sides: 8, height: 2.4, facade: 'belfry', roof: {type: 'bulbousDome', height: 3.2}, finial: 'spike'}],
    smallDomes: [{on: 'arcade', x: 12, z: 5.2, repeat: 'xz', size: 2.4, sides: 8, height: 1.6, roof: {type: 'bulbousDome', height: 2.2}}],
  },
  features: [
    {type: 'portal', on: 'entrance', size: [5, 5.4]},
    {type: 'tracery', on: 'entrance', size: [5.4, 6], y: 6.4},
  ],
});
