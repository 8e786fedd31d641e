import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const matterhorn = createMountain({
  cover: 'forest',
  rock: 0x8c8c9c,
  treeLine: 7,
  snowLine: 17,
  masses: [
    {shape: 'horn', skyline: listPoints([-38, 0], [-24, 12], [-14, 26], [-7.5, 39], [-6.8, 45], [-5, 49], [1, 44], [6.5, 35.5], [13, 32], [18, 21], [27, 11], [38, 0]), depth: 42},
    {shape: 'rounded', skyline: listPoints([-42, 0], [-30, 8], [0, 10], [30, 8], [42, 0]), depth: 44},
  ],
});
