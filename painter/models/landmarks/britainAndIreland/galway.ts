import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xa8acac, roof: 0x68b8a0},
  volumes: {
    aisles: [{size: [14, 26], height: 5.4, facade: 'arches', pattern: 'ashlar', roof: {type: 'hip', height: 2}}],
    nave: [{size: [8.6, 29], height: 11.6, pattern: 'ashlar', roof: {type: 'gable', height: 3}}],
    transept: [{z: -4, size: [25, 8.6], height: 11.4, facade: 'arches', pattern: 'ashlar', roof: {type: 'gable', height: 3}}],
    dome: [
      {y: 11, z: -4, size: 10, height: 4.6},
      {size: 9.4, sides: 8, height: 5, facade: 'arches', bays: 16, roof: {type: 'dome', height: 6.4, ribs: 'roof'}, finial: 'lantern'},
    ],
    towers: [
      {x: 5.8, z: 13, repeat: 'x', size: 3.4, height: 14, pattern: 'ashlar', facade: 'slits'},
      {size: 2.8, sides: 8, height: 3.4, facade: 'belfry', roof: {type: 'bellDome', height: 2.4}},
    ],
  },
  features: [
    {type: 'rose', on: 'nave', size: 4.4, y: 9},
    {type: 'portal', on: 'nave', size: [2, 4.4], x: [-2.6, 0, 2.6]},
  ],
});
