import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const frauenkirche = createBuilding({
  isSacred: true,
  palette: {wall: 0xe8d4a8, roof: 0xe0cca0, accent: 0x5c5650},
  volumes: {
    church: [
      {size: 20, chamfer: 3.5, height: 14, facade: 'pilasters', bays: 5, pattern: 'speckle', roof: {type: 'concave', height: 6, size: 19, sides: 16}},
      {size: 12.8, sides: 16, height: 3.4, facade: 'windows', bays: 8, roof: {type: 'dome', height: 9.6, ribs: 'trim', dormers: 2}},
      {size: 4.6, sides: 8, height: 1, parapet: 'gallery'},
      {size: 3.6, height: 4.6, facade: 'belfry', roof: {type: 'bellDome', height: 4}, finial: 'cross'},
    ],
    gabledBays: [{z: 6.4, repeat: 4, size: [7, 8.6], height: 14.2, facade: 'pilasters', bays: 1, pattern: 'speckle', roof: {type: 'pediment', height: 2.4}}],
    stairTowers: [
      {x: 7.6, z: 7.6, yaw: 45, repeat: 4, size: 4.6, height: 15, facade: 'arches', bays: 1, rows: 3, pattern: 'speckle'},
      {size: 3.4, height: 4.6, facade: 'belfry', bays: 1, corners: 'urns', roof: {type: 'bellDome', height: 4.6}, finial: 'spike'},
    ],
  },
});

export const zwinger = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd8c498, roof: 0x70b49c},
  volumes: {
    gallery: [
      {z: 8, size: [38, 4], height: 2, pattern: 'rusticated'},
      {height: 4.6, facade: 'arches', parapet: 'urns', roof: {type: 'hip', height: 1}},
    ],
    crownGate: [
      {z: 8, size: 7.4, height: 7.4, facade: 'pairedColumns', bays: 1},
      {size: 6.6, height: 6, facade: 'arcade', bays: 1, corners: 'statues'},
      {size: 5, sides: 8, height: 1, roof: {type: 'onionDome', height: 6.6, size: 6, color: 0x485868, ribs: 'gold'}},
      {profile: listPoints([0.8, 0], [1.5, 1.4], [0.3, 2.4]), color: 'gold', finial: 'cross'},
    ],
    pavilions: [{x: 15, z: -3, repeat: 'x', size: [8, 14], height: 9, facade: 'arches', rows: 2, parapet: 'statues', roof: {type: 'mansard', height: 3.6}}],
    moat: [{z: 14, size: [38, 4], height: 0.4, facade: 'basin'}],
  },
  features: [{type: 'portal', on: 'crownGate', size: [3.4, 6], z: 0.3}],
});

export const semperoper = createBuilding({
  palette: {wall: 0xd0bc98, roof: 0x7ca498},
  volumes: {
    foyer: [
      {z: 2, size: [30, 20], plan: 'round', height: 5, facade: 'loggia', pattern: 'rusticated'},
      {height: 5.6, facade: 'pilasters'},
      {size: [23, 14], height: 4, facade: 'niches', rows: 1, roof: {type: 'pyramid', height: 2}},
    ],
    wings: [{z: -4, size: [34, 10], height: 10.8, facade: 'pedimented', parapet: 'balustrade'}],
    flyTower: [{z: -8, size: [17, 12], height: 19, facade: 'blindArches', rows: 3, roof: {type: 'pediment', height: 3.6, ridge: 'z'}}],
    exedra: [
      {z: 11.6, size: [8, 4], height: 13, corners: 'statues'},
      {size: [5, 3.4], height: 1.6},
      {statue: 'quadriga', height: 4.6},
    ],
  },
  features: [
    {type: 'portal', on: 'exedra', size: [4.4, 6], y: [0, 6.4]},
    {type: 'column', on: 'exedra', size: [0.7, 6], x: [-3.2, 3.2], y: [0, 6.4]},
  ],
});
