import {createBuilding} from '@veduta/painter/models/archetypes';

export const stFrancisBasilica = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xf0e0cc, roof: 0xc08c68, arch: 'pointed'},
  volumes: {
    friary: [{x: -2, size: [26, 32], height: 6, facade: 'loggia'}],
    nave: [
      {y: 6, z: -4, size: [11, 21], height: 7.4, tiers: 2, pattern: 'ashlar'},
      {height: 0, roof: {type: 'gable', height: 4.6}},
    ],
    transept: [{y: 6, z: -11, size: [19, 7], height: 14.4, pattern: 'ashlar', roof: {type: 'gable', height: 4}}],
    buttresses: [{x: 5.8, y: 6, z: -4, repeat: 'x', row: {count: 3, step: [0, 0, 4]}, size: 1.8, sides: 10, height: 13.6}],
    campanile: [
      {x: -9.6, y: 6, z: -2, size: 5.6, height: 20, facade: 'blindArches', bays: 3, rows: 3},
      {height: 5, facade: 'belfry', bays: 3},
    ],
    lawn: [{y: 6, z: 11.6, size: [18, 7], height: 0.4, color: 'lawn', hasCornice: false}],
  },
  features: [
    {type: 'portal', on: 'nave', size: [4.6, 6.4]},
    {type: 'rose', on: 'nave', size: 5, y: 11},
  ],
});
