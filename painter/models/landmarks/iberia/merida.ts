import {createBuilding} from '@veduta/painter/models/archetypes';

export const romanTheater = createBuilding({
  palette: {wall: 0xd0b48c, trim: 0xd8dce0},
  volumes: {
    stage: [{z: -5, size: [32, 9], height: 1.2}],
    orchestra: [{z: 5, yaw: 180, size: [26, 11], plan: 'semicircle', height: 0.2, color: 'trim', hasCornice: false}],
    stageWall: [{z: -9, size: [31, 1.4], height: 10, pattern: 'ashlar'}],
    colonnades: [
      {x: -11, y: 1.2, z: -7, row: {count: 3, step: [11, 0, 0]}, size: [8.6, 2.6], height: 1.6, color: 0xb8846c},
      {height: 6.4, facade: 'columns', bays: 4},
      {height: 5.4, facade: 'columns', bays: 4},
    ],
    seats: [
      {z: 3.6, yaw: 180, size: [16, 7], plan: 'crescent', thickness: 2.6, height: 0.8, hasCornice: false},
      {z: -1, size: [20, 9], height: 0.8, hasCornice: false},
      {z: -1, size: [24, 11], height: 0.8, hasCornice: false},
      {z: -1, size: [28, 13], height: 0.8, hasCornice: false},
    ],
    outerWall: [{z: 7.6, yaw: 180, size: [32, 15], plan: 'crescent', thickness: 2.4, height: 4, facade: 'loggia', hasCornice: false}],
  },
  features: [
    {type: 'portal', on: 'stageWall', size: [2, 5], x: [-5.5, 5.5], y: 1.2},
    {type: 'statue', on: 'stageWall', size: [1.4, 3.6], x: [-11, 0, 11], y: 3, z: 1},
  ],
});
