import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const twoTowers = createBuilding({
  palette: {wall: 0xc08460, trim: 0xd09c78, roof: 0x78a898, material: 'brick'},
  volumes: {
    asinelli: [
      {x: 4.6, size: 8.6, height: 5, facade: 'loggia', bays: 3, parapet: 'battlements'},
      {size: 5, height: 26, taper: 0.92, pattern: 'ashlar', facade: 'slits', bays: 1},
      {size: 4.2, height: 17, pattern: 'ashlar', facade: 'slits', bays: 1, parapet: 'machicolations'},
      {size: 1.8, height: 3, facade: 'belfry', roof: {type: 'dome', height: 1.4}, finial: 'spike'},
    ],
    garisenda: [
      {x: -5, y: -0.3, z: 2, roll: 5, size: 5.4, height: 3, color: 0xb0a898, pattern: 'ashlar'},
      {size: 5, height: 24, pattern: 'ashlar', facade: 'slits', bays: 1},
    ],
  },
});

export const sanPetronio = createBuilding({
  isSacred: true,
  palette: {wall: 0xa87858, roof: 0xb87050, trim: 0xf0e4d0, accent: 0xd08c78, material: 'brick', arch: 'pointed'},
  volumes: {
    aisles: [{size: [23, 24], height: 10, facade: 'lancets', roof: {type: 'hip', height: 4}}],
    nave: [{size: [9, 24.2], height: 18, facade: 'oculi', rows: 3, roof: {type: 'gable', height: 2.6}}],
    marbleFront: [{against: 'aisles', size: [24, 2], height: 8, color: 'trim', pattern: 'panels'}],
    unfinishedFront: [{on: 'marbleFront', outline: listPoints([12, 0], [12, 2.4], [8.4, 4], [8.4, 6], [4.8, 7.6], [4.8, 11], [0, 13]), depth: 1.6, color: 'wall'}],
    brickCourses: [{on: 'marbleFront', y: 0.8, row: {count: 8, step: [0, 1.3, 0]}, size: [9.4, 1.9], height: 0.3, hasCornice: false}],
    campanile: [{x: 10, z: -9, size: 4, height: 24, facade: 'pairedArches', roof: {type: 'pyramid', height: 1.6}}],
  },
  features: [
    {type: 'portal', on: 'marbleFront', size: [3.4, 6.4], x: [-7.4, 0, 7.4]},
    {type: 'archedWindow', on: 'unfinishedFront', size: [2.4, 4.6], y: 4.6, z: 0.2},
  ],
});

export const sanLuca = createBuilding({
  isSacred: true,
  hill: {height: 10, cover: 'forest', summitRadius: 16},
  palette: {wall: 0xe09868, trim: 0xf0c8a0, roof: 0x78ac98, material: 'plaster'},
  volumes: {
    sanctuary: [
      {size: [15, 17], plan: 'round', height: 12, facade: 'windows', rows: 2, bays: 10, roof: {type: 'pyramid', height: 2, color: 0xb86848}},
      {size: 9, height: 3.6, facade: 'oculi', roof: {type: 'dome', height: 4.4}, finial: 'lantern'},
    ],
    front: [{z: 8, size: [8, 4], height: 8, facade: 'pilasters', bays: 3, roof: {type: 'pediment', height: 2, ridge: 'z'}}],
    porticoes: [{x: 7, z: 10, yaw: -25, repeat: 'x', size: [8, 2.6], height: 4.4, facade: 'loggia', roof: {type: 'gable', height: 1, color: 0xb86848}}],
    tribunes: [{x: 11.4, z: 12, repeat: 'x', size: 4.6, sides: 5, height: 7, facade: 'loggia', roof: {type: 'bellDome', height: 2}}],
  },
});
