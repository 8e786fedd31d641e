import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const townHall = createBuilding({
  palette: {wall: 0xa86c58, trim: 0xd8ccb0, roof: 0x70b8a0, material: 'brick'},
  volumes: {
    hall: [
      {size: [30, 12], height: 4.4},
      {height: 6.6, facade: 'pedimented', rows: 1, parapet: 'balustrade', roof: {type: 'hip', height: 8}},
    ],
    arcade: [{against: 'hall', size: [30, 2.6], height: 4.4, color: 'trim', facade: 'loggia', bays: 11, parapet: 'balustrade'}],
    bay: [{y: 4.4, z: 5.4, size: [8, 6.4], height: 9, color: 'trim', facade: 'mullioned', roof: {type: 'dutchGable', height: 7.4, ridge: 'z'}}],
    gables: [{on: 'hall', x: 9.4, z: 4, repeat: 'x', size: [4, 4.2], height: 1.6, color: 'trim', roof: {type: 'dutchGable', height: 4, ridge: 'z'}}],
    roland: [
      {x: -9, z: 15, size: 3.6, height: 1, taper: 0.7, facade: 'steps', color: 'trim'},
      {statue: 'figure', height: 7, isRobed: false, rightArm: 'bent', rightHand: 'sword', leftArm: 'bent', leftHand: 'shield', color: 'trim'},
    ],
    canopy: [{x: -9, z: 13.9, size: 1.3, height: 9, color: 'trim', roof: {type: 'spire', height: 3, color: 'trim'}}],
  },
});

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xb4a488, trim: 0xc4b498, roof: 0x70b8a0},
  volumes: {
    nave: [{size: [14, 24], height: 9, facade: 'lancets', roof: {type: 'gable', height: 6}}],
    front: [{against: 'nave', size: [6.4, 5], height: 15, pattern: 'ashlar', roof: {type: 'gable', height: 4.6, ridge: 'z'}}],
    towers: [
      {against: 'nave', x: 5.8, repeat: 'x', size: 5.4, height: 11, pattern: 'ashlar'},
      {height: 14, facade: 'pairedArches', bays: 2, roof: {type: 'spire', height: 15}, finial: 'cross'},
    ],
    towerGables: [{on: 'towers', z: 2.2, repeat: 4, outline: listPoints([2.7, 0], [0, 4.4]), depth: 1}],
  },
  features: [
    {type: 'rose', on: 'front', size: 5, y: 11.4},
    {type: 'portal', on: 'front', size: [2.8, 5], x: [-5.8, -1.6, 1.6, 5.8], z: 0.4},
  ],
});
