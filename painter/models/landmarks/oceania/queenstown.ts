import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const remarkables = createMountain({
  cover: 'dry',
  treeLine: 7,
  snowLine: 22,
  rock: 0x88848c,
  masses: [
    {
      roughness: 1.4,
      skyline: listPoints([-44, 0], [-34, 22], [-28, 29], [-24, 26], [-18, 35], [-13, 30], [-7, 38], [-2, 32], [4, 36], [9, 30], [15, 33], [21, 27], [27, 29], [35, 19], [44, 0]),
    },
  ],
});
