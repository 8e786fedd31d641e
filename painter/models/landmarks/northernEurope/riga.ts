import {createBuilding} from '@veduta/painter/models/archetypes';

export const houseOfTheBlackheads = createBuilding({
  palette: {wall: 0xc85c44, trim: 0xf4ecdc, roof: 0xb86848, material: 'brick'},
  volumes: {
    hall: [{x: 6, size: [14, 16], height: 9, facade: 'arches', rows: 2, roof: {type: 'dutchGable', height: 14, ridge: 'z'}}],
    gablePanel: [
      {x: 6, y: 9, z: 8.1, size: [10, 0.8], height: 4.4, facade: 'niches', bays: 4, rows: 1},
      {size: [5, 0.8], height: 6, corners: 'pinnacles'},
      {size: [1.6, 0.8], height: 4, finial: 'spike'},
    ],
    schwabeHouse: [{x: -7, size: [11.6, 15], height: 8.6, facade: 'pedimented', pattern: 'quoins', roof: {type: 'dutchGable', height: 10, ridge: 'z'}}],
    roland: [
      {z: 14, size: 2, height: 2.4, color: 'granite'},
      {statue: 'figure', height: 4, rightArm: 'raised', rightHand: 'sword', color: 'trim'},
    ],
  },
  features: [
    {type: 'clock', on: 'gablePanel', size: 4, y: 7.4, color: 'gold'},
    {type: 'portal', on: 'hall', size: [3, 4.4]},
  ],
});

export const freedomMonument = createBuilding({
  apron: 'round',
  palette: {wall: 0xdcd8cc},
  volumes: {
    monument: [
      {size: 17, plan: 'round', height: 1.4, color: 0xc09080},
      {size: 8, sides: 4, height: 3.6, facade: 'niches', color: 0xc09080},
      {size: 5.4, height: 4.4, facade: 'niches'},
      {size: 3.2, height: 20, taper: 0.7},
      {statue: 'figure', height: 9, color: 'copper', leftArm: 'raised', rightArm: 'raised'},
    ],
    stars: [{x: -1.7, y: 39, row: {count: 3, step: [1.7, 0, 0]}, size: [1.7, 0.4], height: 0.3, color: 'gold', hasCornice: false, finial: 'star'}],
  },
});

export const stPetersChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xb46850, trim: 0xd8d4c4, roof: 0x6c9c90, material: 'brick'},
  volumes: {
    nave: [
      {size: [15, 22], height: 7, facade: 'lancets', roof: {type: 'hip', height: 2}},
      {size: [8, 21], height: 4, facade: 'arches', roof: {type: 'gable', height: 5}},
    ],
    portals: [{z: 13, size: [15, 4], height: 7, color: 'trim', facade: 'loggia', bays: 3, parapet: 'statues'}],
    tower: [
      {z: 11, size: 7, height: 18, facade: 'slits'},
      {size: 6.4, height: 4.6, facade: 'clocks', color: 'roof', roof: {type: 'dome', height: 4, sides: 8}},
      {size: 3.8, sides: 8, height: 3, tiers: 2, shrink: 0.7, facade: 'columns', roof: {type: 'bellDome', height: 3}},
      {size: 1.5, height: 2, facade: 'columns', roof: {type: 'spire', height: 10}, finial: 'ball'},
    ],
  },
});
