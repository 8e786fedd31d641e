import {createBuilding} from '@veduta/painter/models/archetypes';

export const leaningTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xeee6d4},
  volumes: {
    tower: [
      {roll: -7, y: -0.7, size: 11.6, sides: 20, height: 8, facade: 'blindArches'},
      {size: 12, height: 4.4, tiers: 6, facade: 'loggia'},
      {size: 8.6, sides: 12, height: 5.4, facade: 'belfry', flag: [[0xd0303c]]},
    ],
  },
  features: [{type: 'portal', on: 'tower', size: [1.7, 4]}],
});

export const cathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xeee6d4, roof: 0xa8b0b8, accent: 0xc8c8c4},
  volumes: {
    aisles: [{size: [15, 36], height: 8, facade: 'blindArches', pattern: 'stripes', roof: {type: 'hip', height: 3}}],
    nave: [{on: 'aisles', size: [7.4, 36], height: 6, facade: 'arches', roof: {type: 'gable', height: 2.4}}],
    transept: [{z: -7, size: [28, 7], height: 11, facade: 'blindArches', rows: 2, pattern: 'stripes', roof: {type: 'gable', height: 2}}],
    westFront: [
      {against: 'aisles', size: [15.4, 1.4], height: 5.6, facade: 'blindArches', bays: 7},
      {height: 3.2, facade: 'loggia', bays: 13},
      {size: [8, 1.4], height: 5.6, rows: 2, facade: 'loggia', bays: 7, roof: {type: 'pediment', height: 2.6, ridge: 'z'}},
      {statue: 'figure', height: 2.4, color: 'trim'},
    ],
    dome: [
      {on: 'nave', z: -7, size: 8, sides: 8, height: 3.4},
      {size: 7.6, sides: 16, height: 2, facade: 'loggia', roof: {type: 'pointedDome', height: 5.4}, finial: 'ball'},
    ],
  },
  features: [{type: 'portal', on: 'westFront', size: [2, 4], x: [-4.2, 0, 4.2]}],
});

export const baptistery = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xeee6d4, roof: 0xc8744c},
  volumes: {
    rotunda: [
      {size: 19, sides: 20, height: 7.4, facade: 'blindArches'},
      {height: 3.6, facade: 'loggia', bays: 40, parapet: 'gables'},
      {size: 17.6, height: 5.4, facade: 'arches', parapet: 'gables', roof: {type: 'dome', height: 7.4, ribs: 'trim'}},
      {size: 5, sides: 12, height: 3, taper: 0.55, color: 'roof', roof: {type: 'dome', height: 1.4, color: 'wall'}},
      {statue: 'figure', height: 2.6},
    ],
  },
  features: [{type: 'portal', on: 'rotunda', size: [2.4, 5]}],
});
