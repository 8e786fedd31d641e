import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const mountainStar = createMountain({
  cover: 'dry',
  rock: 0xb08868,
  treeLine: 4,
  palette: {wall: 0xfcf8e8, accent: 0xfff4c8},
  masses: [{skyline: listPoints([-43, 0], [-30, 14], [-18, 24], [-8, 27], [0, 30], [9, 27], [20, 23], [31, 12], [43, 0]), depth: 34, roughness: 0.6}],
  volumes: {
    star: [{y: 7, z: 15, pitch: -32, path: listPoints([-6, 0, 0], [0, 18, 0], [6, 0, 0], [-9.6, 11, 0], [9.6, 11, 0], [-6, 0, 0]), thickness: 0.9, color: 'neon'}],
  },
});
