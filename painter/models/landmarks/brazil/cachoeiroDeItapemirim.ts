import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const itabiraPeak = createMountain({
  cover: 'forest',
  rock: 0x948c84,
  treeLine: 15,
  masses: [
    {shape: 'rounded', skyline: listPoints([-40, 0], [-26, 11], [-16, 20], [-8, 14], [2, 15], [12, 12], [26, 9], [40, 0]), depth: 32},
    {x: 2, profile: listPoints([0, 44], [2.6, 42], [4.4, 34], [5.8, 22], [9, 13], [15, 0])},
  ],
});
