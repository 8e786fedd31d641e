import {createBuilding, createStadium} from '@veduta/painter/models/archetypes';

export const templeOfHercules = createBuilding({
  hill: {height: 8, cover: 'dry', summitRadius: 15},
  palette: {wall: 0xe4d0a8},
  volumes: {
    podium: [{size: [22, 14], height: 2, facade: 'rampart'}],
    columns: [{x: -8, y: 2, z: 4, row: {count: 2, step: [5.4, 0, 0]}, part: 'column', size: 2.2, height: 15, color: 'wall'}],
    architrave: [{x: -5.3, y: 17, z: 4, size: [8.6, 2.6], height: 2.2, pattern: 'ashlar'}],
    loneColumn: [{x: 8, y: 2, z: -4, part: 'column', size: 2.2, height: 14, color: 'wall'}],
    stumps: [{x: 3, y: 2, z: 4, row: {count: 2, step: [5.4, 0, 0]}, size: 2, plan: 'round', height: 5, hasCornice: false}],
  },
});

export const romanTheater = createStadium({
  palette: {wall: 0xdcc8a0, accent: 0xe4d4b4},
  bowl: {size: [36, 24], plan: 'crescent', height: 11, facade: 'blindArches'},
  field: 'sand',
  volumes: {
    stage: [{z: 12, size: [24, 3], height: 2.4, facade: 'blindArches'}],
    forumColumns: [{x: -12, z: 16, row: {count: 9, step: [3, 0, 0]}, part: 'column', size: 0.9, height: 5, color: 'wall'}],
  },
});
