import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const matterhorn = createMountain({
  cover: 'forest',
  rock: 0x84849c,
  treeLine: 7,
  snowLine: 27,
  masses: [
    {
      shape: 'horn',
      skyline: listPoints([-42, 0], [-29, 7], [-20, 14], [-12, 27], [-7.2, 38], [-7, 45], [-5.6, 49], [1, 45], [6, 35], [12, 32], [17, 19], [29, 8], [42, 0]),
      depth: 44,
    },
  ],
});
