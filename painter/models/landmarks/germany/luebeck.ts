import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const holstentor = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb0543c, roof: 0x56647a, trim: 0xc47858, accent: 0x7c4034, material: 'brick'},
  volumes: {
    towers: [
      {x: 8.4, roll: 1.2, repeat: 'x', size: 10.4, sides: 20, height: 6, pattern: 'stripes'},
      {height: 4.4, facade: 'arches', bays: 10, pattern: 'stripes'},
      {height: 4.4, facade: 'arches', bays: 10, pattern: 'stripes', roof: {type: 'spire', height: 15}, finial: 'spike'},
    ],
    gate: [
      {size: [9, 7.6], height: 7.4, pattern: 'stripes'},
      {height: 7.4, facade: 'arches', bays: 6, rows: 2, roof: {type: 'gable', height: 3}},
    ],
    gables: [
      {y: 14.8, z: 3.3, repeat: 'z', size: [6.6, 1], height: 3, facade: 'belfry', bays: 5},
      {outline: listPoints([3.3, 0], [0, 2.6]), depth: 1, steps: 3},
    ],
    gableTurrets: [{x: 3, y: 15, z: 3.4, repeat: 'xz', size: 1, sides: 8, height: 4.6, roof: {type: 'spire', height: 2.6}}],
    centerTurret: [{y: 19, z: 3.4, repeat: 'z', size: 1.2, sides: 8, height: 2.6, roof: {type: 'spire', height: 3}}],
  },
  features: [
    {type: 'portal', on: 'gate', size: [5.4, 5.6]},
    {type: 'panel', on: 'gate', size: [6.4, 0.6], y: 6.1, color: 'gold'},
  ],
});
