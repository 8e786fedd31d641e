import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const sakurajima = createMountain({
  cover: 'forest',
  rock: 0x94807c,
  treeLine: 10,
  palette: {wall: 0x94807c},
  masses: [{skyline: listPoints([-43, 0], [-27, 11], [-13, 27], [-6, 25], [0, 26], [6, 24], [12, 25.5], [26, 11], [43, 0])}],
  volumes: {
    ashPlume: [{x: 9, y: 24, size: 1, height: 0.5, finial: 'smoke'}],
  },
});
