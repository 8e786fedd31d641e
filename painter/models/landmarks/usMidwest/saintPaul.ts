import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcd8cc, roof: 0x7c6858},
  volumes: {
    nave: [{size: [13, 27], height: 13, facade: 'arches', roof: {type: 'gable', height: 3.4}}],
    transept: [{z: -2, size: [25, 12], height: 13, roof: {type: 'gable', height: 3.4}}],
    dome: [
      {z: -2, y: 13, size: 14, height: 3.4},
      {size: 13, sides: 16, height: 6.4, facade: 'pairedColumns', roof: {type: 'pointedDome', height: 9, ribs: 'roof'}},
      {size: 2.6, sides: 8, height: 3.4, facade: 'columns', roof: {type: 'spire', height: 3.4}, finial: 'cross'},
    ],
    towers: [
      {x: 7.4, z: 12, repeat: 'x', size: 4.4, height: 15, facade: 'slits'},
      {size: 3.8, height: 4.4, facade: 'belfry', bays: 1, roof: {type: 'bellDome', height: 3, color: 'wall'}},
    ],
    front: [{z: 13.4, size: [10.6, 2], height: 14.4, roof: {type: 'pediment', height: 2.6, ridge: 'z'}}],
  },
  features: [
    {type: 'rose', on: 'front', size: 6, y: 9.4},
    {type: 'portal', on: 'front', size: [2.2, 4], x: [-3, 0, 3]},
    {type: 'rose', on: 'transept', size: 6, y: 8.6, faces: 'sides'},
  ],
});

export const stateCapitol = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf4f2ec, roof: 0xc8ccc8},
  volumes: {
    hall: [
      {size: [40, 12], height: 3, pattern: 'rusticated', facade: 'windows'},
      {height: 6.4, facade: 'pilasters', parapet: 'balustrade'},
    ],
    dome: [
      {y: 9, size: 12, height: 3},
      {size: 11, sides: 12, height: 5.6, facade: 'pairedColumns', corners: 'urns'},
      {size: 10, sides: 24, height: 1.2, roof: {type: 'dome', height: 6.4, color: 'wall', ribs: 'trim'}},
      {size: 2.2, sides: 8, height: 2.6, facade: 'columns', roof: {type: 'dome', height: 1, color: 'gold'}, finial: 'ball'},
    ],
    entrance: [
      {z: 7, size: [13, 5], height: 3},
      {height: 7, facade: 'loggia', bays: 3},
      {size: [7, 4], height: 2},
      {statue: 'quadriga', height: 3.4, color: 'gold'},
    ],
  },
  features: [{type: 'stairs', on: 'entrance', size: [13, 3]}],
});
