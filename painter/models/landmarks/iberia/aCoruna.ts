import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const towerOfHercules = createBuilding({
  hill: {height: 5, cover: 'grass', summitRadius: 12},
  palette: {wall: 0xd0b890},
  volumes: {
    tower: [
      {size: 18, sides: 8, height: 2, pattern: 'ashlar'},
      {size: 8, sides: 4, height: 22, facade: 'windows', bays: 2, rows: 5, pattern: 'ashlar'},
      {size: 6.4, sides: 8, height: 5, facade: 'blindArches'},
      {size: 3.6, height: 3},
      {size: 2.4, height: 2, facade: 'curtainWall', roof: {type: 'dome', height: 1.4}, finial: 'beacon'},
    ],
    rampCourses: [{y: 3.6, z: 4.1, repeat: 4, row: {count: 5, step: [0, 4.2, 0]}, path: listPoints([-4, 0, 0], [4, 1.6, 0]), thickness: 0.45, color: 'trim'}],
    turret: [{x: -2, y: 29, size: 1.8, sides: 8, height: 5.4, roof: {type: 'pyramid', height: 2.4, color: 'wall'}}],
  },
});
