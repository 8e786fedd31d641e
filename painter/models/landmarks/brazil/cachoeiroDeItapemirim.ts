import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const itabiraPeak = createMountain({
  cover: 'forest',
  rock: 0x948c84,
  treeLine: 15,
  palette: {wall: 0x948c84, material: 'concrete'},
  masses: [{shape: 'rounded', skyline: listPoints([-40, 0], [-26, 11], [-16, 18], [-8, 14], [2, 17], [12, 12], [26, 9], [40, 0]), depth: 32}],
  volumes: {
    needle: [{x: 2, y: 9, profile: listPoints([7.4, 0], [5.4, 10], [4.4, 22], [3, 31], [0, 36]), isSmooth: true, sides: 7}],
  },
});
