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
  palette: {wall: 0xd4c0b8, glass: 0x78a8c0, material: 'metal'},
  volumes: {
    wing: [{z: 6, size: [42, 17], plan: 'lens', height: 7, facade: 'curtainWall'}],
    chamber: [{x: 9, y: 7, z: 6, size: [14, 10], plan: 'round', height: 1, roof: {type: 'dome', height: 3}}],
    tower: [{x: -4, z: -4, size: 22, plan: 'round', thickness: 4, height: 15, facade: 'curtainWall', pattern: 'bands'}],
    openFrame: [{on: 'tower', z: -5.5, size: [22, 11], plan: 'crescent', thickness: 3, height: 5.4, facade: 'grid'}],
    flagpole: [{x: 17, y: 7, z: 6, size: 0.3, height: 4, flag: [[0x2848a8]]}],
  },
});
