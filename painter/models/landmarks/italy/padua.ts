import {createBuilding} from '@veduta/painter/models/archetypes';

export const stAnthonyBasilica = createBuilding({
  isSacred: true,
  palette: {wall: 0xc8906c, trim: 0xecdcc4, roof: 0xa8b8c0, arch: 'pointed', material: 'brick'},
  volumes: {
    nave: [{size: [18, 30], height: 11, facade: 'arches', rows: 2}],
    transept: [{z: -4, size: [26, 9], height: 11.2, facade: 'arches', rows: 2}],
    front: [
      {against: 'nave', size: [19, 2], height: 8, facade: 'blindArches', bays: 5},
      {height: 2.6, facade: 'loggia', bays: 15, roof: {type: 'gable', height: 6, ridge: 'z'}},
    ],
    naveDomes: [{y: 11, z: 11.4, row: {count: 4, step: [0, 0, -7.7]}, size: 7, sides: 16, height: 4.6, facade: 'blindArches', roof: {type: 'dome', height: 4}, finial: 'cross'}],
    transeptDomes: [{on: 'transept', x: 8.6, repeat: 'x', size: 7, sides: 16, height: 4.4, facade: 'blindArches', roof: {type: 'dome', height: 4}, finial: 'cross'}],
    cone: [{on: 'transept', size: 7.8, sides: 16, height: 8, facade: 'blindArches', roof: {type: 'pyramid', height: 9}, finial: 'lantern'}],
    belfries: [{x: 6, y: 11, z: -11, repeat: 'x', size: 2.6, sides: 8, height: 16, facade: 'belfry', rows: 4, roof: {type: 'spire', height: 5.6}}],
  },
  features: [
    {type: 'rose', on: 'front', size: 3, y: 13},
    {type: 'portal', on: 'front', size: [2.6, 4.6]},
  ],
});
