import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const sakurajima = createMountain({
  cover: 'forest',
  rock: 0x94807c,
  treeLine: 10,
  palette: {wall: 0x94807c},
  masses: [{skyline: listPoints([-43, 0], [-27, 11], [-13, 27], [-6, 25], [0, 26], [6, 24], [12, 25.5], [26, 11], [43, 0])}],
  volumes: {
    ashPlume: [
      {x: 10, y: 23, part: 'sphere', height: 5, color: 0xd8d4d0},
      {x: 2, y: -2, part: 'sphere', height: 7, color: 0xe0dcd8},
      {x: 4.6, y: -4, part: 'sphere', size: 11, height: 8, color: 0xece8e4},
    ],
  },
});
