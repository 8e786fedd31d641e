import {createBuilding} from '@veduta/painter/models/archetypes';

export const sanNicola = createBuilding({
  isSacred: true,
  palette: {wall: 0xf0e6d0, roof: 0xc0a488},
  volumes: {
    aisles: [{size: [17, 25], height: 10, facade: 'blindArches', pattern: 'ashlar', roof: {type: 'gable', height: 6}}],
    nave: [{size: [8, 25.6], height: 18, pattern: 'ashlar', roof: {type: 'gable', height: 3.4}}],
    transept: [{z: -10, size: [22, 7], height: 17.6, facade: 'pairedArches', roof: {type: 'gable', height: 3}}],
    leftTower: [{x: -11, z: 11, size: 5.4, height: 14.6, facade: 'pairedArches', bays: 1, pattern: 'ashlar', roof: {type: 'pyramid', height: 1}}],
    rightTower: [{x: 11, z: 11, size: 5.6, height: 12, pattern: 'rusticated'}],
  },
  features: [
    {type: 'portal', on: 'nave', size: [3.2, 5.6]},
    {type: 'pediment', on: 'nave', size: [4.6, 1.8], y: 5.8},
    {type: 'archedWindow', on: 'nave', size: [1.2, 2.4], x: [-2.2, 0, 2.2], y: [9, 13]},
    {type: 'rose', on: 'nave', size: 1.8, y: 18},
  ],
});

export const petruzzelli = createBuilding({
  palette: {wall: 0xc05444, trim: 0xf4ead8, roof: 0xb8bcbc, material: 'plaster'},
  volumes: {
    theater: [{size: [27, 22], height: 9.4, facade: 'pedimented', pattern: 'quoins', parapet: 'balustrade'}],
    front: [
      {against: 'theater', size: [13, 3], height: 4.6, facade: 'loggia', bays: 3},
      {height: 7, facade: 'pilasters', bays: 3, roof: {type: 'pediment', height: 2.4, ridge: 'z'}},
      {statue: 'figure', height: 3.2, color: 'trim'},
    ],
    dome: [{on: 'theater', size: 16, sides: 16, height: 3.4, facade: 'oculi', roof: {type: 'dome', height: 5.6, ribs: 'trim'}, finial: 'lantern'}],
    palms: [{x: 11, z: 15, repeat: 'x', part: 'palm', height: 8}],
  },
});
