import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const dedoDeDeus = createMountain({
  cover: 'forest',
  rock: 0x989488,
  treeLine: 17,
  palette: {wall: 0x989488, material: 'concrete'},
  masses: [
    {
      skyline: listPoints([-42, 0], [-28, 11], [-19, 19], [-16, 26], [-13, 21], [-9, 29], [-6, 23], [-2, 30], [1, 24], [6, 27], [11, 22], [15, 26], [19, 16], [30, 9], [42, 0]),
      depth: 30,
    },
  ],
  volumes: {
    finger: [{x: 6, y: 20, profile: listPoints([4.6, 0], [3.2, 8], [2.4, 16], [2, 23], [0, 26]), isSmooth: true, sides: 7}],
  },
});
