import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const hercules = createBuilding({
  apron: 'garden',
  palette: {wall: 0xac9c84},
  volumes: {
    slope: [{z: -8, size: [26, 22], height: 7, taper: 0.75, facade: 'woods'}],
    octagon: [
      {y: 7, z: -8, size: 16, sides: 8, height: 4.6, facade: 'loggia', bays: 8, pattern: 'ashlar'},
      {size: 14, height: 6, facade: 'loggia', bays: 16, parapet: 'balustrade'},
      {z: 3, size: 5, sides: 4, height: 2},
      {height: 10, taper: 0.3, pattern: 'ashlar'},
      {statue: 'figure', height: 7, isRobed: false, rightArm: 'onHip', leftArm: 'resting', color: 'copper'},
    ],
    cascadeWalls: [{z: 1, yaw: -90, outline: listPoints([-1, 0], [13, 0], [-1, 7]), depth: 9}],
    cascades: [{y: 6, z: 1.4, row: {count: 7, step: [0, -1, 2]}, size: [5.6, 2.4], height: 1.2, facade: 'basin'}],
    firs: [{x: 9, z: 6, repeat: 'x', row: {count: 2, step: [0, 0, 5]}, part: 'cypress', height: 8}],
  },
});
