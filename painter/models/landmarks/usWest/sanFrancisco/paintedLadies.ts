import {createBuilding} from '@veduta/painter/models/archetypes';

export const paintedLadies = createBuilding({
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0xf0e0b0, roof: 0x8c7c78, trim: 0xfcf8f0, material: 'plaster'},
  volumes: {
    greenHouse: [{x: -14, size: [6.6, 12], height: 10, facade: 'windows', bays: 2, color: 0xb4d0a8, roof: {type: 'gable', height: 4.4, ridge: 'z'}}],
    roseHouse: [{x: -7, size: [6.6, 12], height: 10.7, facade: 'windows', bays: 2, color: 0xeeb0a8, roof: {type: 'gable', height: 4.4, ridge: 'z'}}],
    yellowHouse: [{size: [6.6, 12], height: 11.4, facade: 'windows', bays: 2, color: 0xf4dc88, roof: {type: 'gable', height: 4.4, ridge: 'z'}}],
    blueHouse: [{x: 7, size: [6.6, 12], height: 12.1, facade: 'windows', bays: 2, color: 0x9cc4e4, roof: {type: 'gable', height: 4.4, ridge: 'z'}}],
    creamHouse: [{x: 14, size: [6.6, 12], height: 12.8, facade: 'windows', bays: 2, roof: {type: 'gable', height: 4.4, ridge: 'z'}}],
    bayWindows: [
      {
        x: -15.2,
        y: 2,
        z: 6.3,
        row: {count: 5, step: [7, 0.7, 0]},
        size: [3.4, 2.4],
        chamfer: 0.7,
        height: 6.6,
        facade: 'windows',
        rows: 2,
        color: 'trim',
        roof: {type: 'pyramid', height: 0.8},
      },
    ],
    stoops: [{x: -12, z: 7.6, row: {count: 5, step: [7, 0, 0]}, size: [2, 3.4], height: 2.6, taper: [1, 0.3], shift: [0, -1.1], color: 'trim'}],
    atticWindows: [{x: -14, y: 10.6, z: 6.1, row: {count: 5, step: [7, 0.7, 0]}, size: [1.3, 0.4], height: 1.5, color: 'glass'}],
  },
});
