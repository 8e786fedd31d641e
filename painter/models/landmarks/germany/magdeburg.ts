import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xc0b8a4, roof: 0x687480, arch: 'pointed'},
  volumes: {
    aisles: [{size: [15, 27], height: 7, facade: 'lancets', parapet: 'gables'}],
    nave: [{on: 'aisles', size: [7, 27], height: 7, facade: 'lancets', roof: {type: 'gable', height: 4.4}}],
    transept: [{z: -7, size: [19, 6], height: 13.8, facade: 'lancets', roof: {type: 'gable', height: 4.4}}],
    front: [{against: 'aisles', size: [5.6, 5], height: 22, facade: 'lancets', rows: 3, bays: 2, roof: {type: 'gable', height: 5, ridge: 'z'}}],
    towers: [
      {against: 'aisles', x: 5.6, repeat: 'x', size: 5.8, height: 8.6, tiers: 2, pattern: 'ashlar'},
      {height: 8, facade: 'belfry', bays: 1, parapet: 'balustrade'},
      {size: 4.8, sides: 8, height: 6, facade: 'belfry', corners: 'pinnacles'},
      {size: 4, height: 7.6, taper: 0.1, bulge: 0.1, finial: 'spike'},
    ],
  },
  features: [{type: 'portal', on: 'front', size: [4, 7], z: 0.4}],
});

export const greenCitadel = createBuilding({
  palette: {wall: 0xf0a098, accent: 0xc86870, trim: 0xf8e0c0, roof: 0x78ac50, material: 'concrete'},
  volumes: {
    court: [
      {size: [28, 20], plan: 'rounded', height: 8, facade: 'windows', pattern: 'stripes', roof: {type: 'slab', height: 0.4}},
      {x: -4, size: [20, 17], height: 3, facade: 'windows', roof: {type: 'slab', height: 0.4}},
      {x: -3, size: [13, 14], height: 3, facade: 'windows', roof: {type: 'slab', height: 0.4}},
    ],
    towers: [
      {x: 12, z: 8, repeat: 'x', size: 5.4, plan: 'rounded', height: 17, taper: 0.9, facade: 'windows', pattern: 'stripes', parapet: 'battlements'},
      {size: 1.4, sides: 8, height: 1.6, color: 0x4870c0},
      {part: 'sphere', height: 3.2, color: 'gold'},
    ],
    trees: [{y: 14.6, x: -8, row: {count: 3, step: [9, -3.2, -1]}, part: 'tree', height: 6}],
  },
  features: [{type: 'portal', on: 'court', size: [4.6, 4.6]}],
});
