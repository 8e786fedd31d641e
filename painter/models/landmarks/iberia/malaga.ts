import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe0c098, roof: 0xc8a078},
  volumes: {
    nave: [{size: [20, 24], height: 13, facade: 'pilasters', rows: 2, parapet: 'balustrade'}],
    vaults: [{on: 'nave', x: 5, z: -8, repeat: 'x', row: {count: 4, step: [0, 0, 5.4]}, size: 5, plan: 'round', height: 0.2, roof: {type: 'dome', height: 1.4}}],
    front: [
      {against: 'nave', size: [12, 3], height: 8, facade: 'loggia', bays: 3},
      {height: 7, facade: 'pairedColumns', bays: 3, parapet: 'balustrade'},
    ],
    towerBases: [{against: 'nave', x: 8.8, repeat: 'x', size: 5.8, height: 7.6, tiers: 2, facade: 'pairedColumns', bays: 1}],
    northTower: [
      {x: -8.8, y: 15.2, z: 14.9, size: 5.6, height: 5, facade: 'clocks'},
      {height: 6, facade: 'belfry', bays: 3, parapet: 'balustrade'},
      {size: 4.6, sides: 8, height: 4.6, facade: 'belfry', roof: {type: 'dome', height: 3}, finial: 'lantern'},
    ],
    unfinishedColumns: [{x: 6.6, y: 15.2, z: 17.2, row: {count: 4, step: [1.5, 0, 0]}, size: 0.8, sides: 8, height: 3.4}],
    palm: [{x: 14, z: 4, part: 'palm', height: 10}],
  },
});

export const alcazaba = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd0a478, roof: 0xb87850},
  volumes: {
    lowerWard: [{size: [34, 17], height: 7, pattern: 'ashlar', parapet: 'battlements', roof: {type: 'slab', height: 0.2, size: [30, 13], color: 'lawn'}}],
    lowerTowers: [{x: -16, z: 8, row: {count: 4, step: [10.7, 0, 0]}, size: 4, height: 10, pattern: 'ashlar', parapet: 'battlements'}],
    upperWard: [
      {on: 'lowerWard', z: -3, size: [22, 9], height: 6, pattern: 'ashlar', parapet: 'battlements'},
      {size: [9, 5], height: 3.4, facade: 'loggia', roof: {type: 'hip', height: 1.8}},
    ],
    upperTowers: [{on: 'lowerWard', x: 10, repeat: 'x', size: 4.6, height: 10.4, facade: 'slits', pattern: 'ashlar', parapet: 'battlements'}],
    cypresses: [{on: 'lowerWard', x: -14, z: 4, row: {count: 5, step: [7, 0, 0]}, part: 'cypress', height: 7}],
    romanTheater: [
      {z: 13, size: [12, 5], plan: 'crescent', thickness: 2, height: 1, color: 'trim'},
      {z: -0.6, size: [15, 6.2], height: 1, color: 'trim'},
      {z: -0.5, size: [18, 7.2], height: 1, color: 'trim'},
    ],
  },
});
