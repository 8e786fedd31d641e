import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xc88870, trim: 0xd8a088, roof: 0x78b09c, arch: 'pointed'},
  volumes: {
    aisles: [{size: [15, 24], height: 7, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [7.4, 24], height: 6, facade: 'lancets', roof: {type: 'gable', height: 4.6}}],
    crossing: [
      {z: -10, size: [20, 7], height: 13, facade: 'arches', rows: 2},
      {size: 7.4, sides: 8, height: 6, facade: 'loggia', roof: {type: 'pyramid', height: 4.6}},
    ],
    westwork: [
      {against: 'aisles', size: [17, 6], height: 18, facade: 'lancets', bays: 3, rows: 2},
      {height: 9, facade: 'lancets', bays: 6, parapet: 'balustrade'},
    ],
    spire: [
      {
        on: 'westwork',
        x: -5.6,
        size: 5.2,
        sides: 8,
        height: 13,
        facade: 'lancets',
        corners: 'pinnacles',
        roof: {type: 'spire', height: 15, isOpenwork: true, color: 'wall'},
        finial: 'cross',
      },
    ],
  },
  features: [
    {type: 'rose', on: 'westwork', size: 6, y: 13.6, z: 0.6},
    {type: 'portal', on: 'westwork', size: [4, 7.6], x: [-5.6, 0, 5.6], z: 0.3},
  ],
});

export const pontsCouverts = createBridge({
  length: [42, 48],
  isFootbridge: true,
  deck: {height: 3, width: 4.6},
  palette: {wall: 0xbc8870, roof: 0xa05840, accent: 0x604030},
  structure: {type: 'stone', count: 6},
  buildings: [
    {at: [-0.4, 0, 0.4], volume: [{y: -3, z: -5, size: 5.6, height: 18, pattern: 'ashlar', facade: 'slits', roof: {type: 'pyramid', height: 3.6}}]},
    {
      at: [-0.2],
      volume: [
        {y: -3, z: -6, size: 7, height: 3},
        {height: 6, color: 0xf6eedc, facade: 'halfTimbered', roof: {type: 'gable', height: 5, ridge: 'z', dormers: 1}},
      ],
    },
  ],
});

export const europeanParliament = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xe8b8a0, trim: 0xf8f0e8, roof: 0xc88850, glass: 0x68a8c0, material: 'metal'},
  volumes: {
    wing: [
      {z: 7, size: [35, 14], plan: 'lens', height: 2.4, facade: 'colonnade'},
      {size: [36, 15], height: 6, facade: 'curtainWall', pattern: 'bands'},
      {size: [37, 16], height: 0.5, color: 'trim'},
    ],
    chamber: [{x: 8, y: 8.9, z: 7, size: [12, 9], plan: 'round', height: 1.4, color: 'roof', roof: {type: 'dome', height: 4, ribs: 'trim'}}],
    tower: [
      {x: -3, z: -4, size: 21, plan: 'round', thickness: 4, height: 17, facade: 'grid'},
      {height: 3, facade: 'curtainWall', pattern: 'bands'},
    ],
    towerRings: [{x: -3, y: 10, z: -4, row: {count: 4, step: [0, 3.3, 0]}, size: 22, plan: 'round', thickness: 1.2, height: 0.45, color: 'trim'}],
    openFrame: [
      {on: 'tower', size: 21, sides: 20, height: 3, facade: 'stilts'},
      {size: 21.6, plan: 'round', thickness: 1.4, height: 0.5, color: 'trim'},
    ],
    upperFloors: [{on: 'tower', z: -5, size: [20, 10], plan: 'crescent', thickness: 3.4, height: 8.6, facade: 'grid'}],
    flagpoles: [{x: -12, y: 8.9, z: 9.4, row: {count: 4, step: [3.6, 0, 1.1]}, size: 0.2, height: 1.6, flag: [[0x2848c0]]}],
  },
});
