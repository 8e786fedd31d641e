import {createBuilding} from '@veduta/painter/models/archetypes';

export const parishChurch = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xfcfaf4, trim: 0x4878b0, roof: 0xb86040, material: 'plaster', arch: 'segmental'},
  volumes: {
    nave: [{size: [13, 24], height: 11, roof: {type: 'gable', height: 4.4, ridge: 'z'}}],
    towers: [
      {x: 9, z: 9.6, repeat: 'x', size: 5.2, height: 11},
      {height: 4.4, facade: 'belfry', bays: 1, roof: {type: 'pyramid', height: 2.6, size: 6.6}, finial: 'spike'},
    ],
    palms: [{x: 15, z: 8, repeat: 'x', part: 'palm', height: 21, size: 7}],
  },
  features: [
    {type: 'portal', on: 'nave', size: [3.2, 5.2]},
    {type: 'window', on: 'nave', size: [1.8, 2.8], x: [-3.8, 3.8], y: 6.4},
    {type: 'window', on: 'towers', size: [1.6, 2.6], y: 6.4},
  ],
});
