import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const kilimanjaro = createMountain({
  cover: 'forest',
  rock: 0x84809c,
  treeLine: 9,
  snowLine: 22,
  masses: [
    {x: -4, profile: listPoints([0, 27], [11, 27.5], [17, 21], [28, 10], [40, 0])},
    {x: 25, shape: 'horn', depth: 20, skyline: listPoints([-17, 0], [-4, 15], [0, 21], [4, 15], [18, 0])},
  ],
});
