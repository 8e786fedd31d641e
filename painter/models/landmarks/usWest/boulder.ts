import {createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const flatirons = createMountain({
  cover: 'forest',
  rock: 0xa08c7c,
  treeLine: 26,
  palette: {wall: 0xc09c88, material: 'concrete'},
  masses: [{skyline: listPoints([-43, 0], [-30, 16], [-16, 25], [0, 29], [16, 27], [30, 17], [43, 0]), depth: 27}],
  volumes: {
    firstFlatiron: [{x: 19, z: 8, size: [17, 12], sides: 5, height: 29, taper: 0.14, shift: [3, -6], facade: 'cliff'}],
    secondFlatiron: [{x: 5, z: 11, size: [16, 12], sides: 5, height: 28, taper: 0.14, shift: [3, -7], facade: 'cliff'}],
    thirdFlatiron: [{x: -9, z: 11, size: [17, 12], sides: 5, height: 32, taper: 0.14, shift: [3, -8], facade: 'cliff'}],
    fourthFlatiron: [{x: -23, z: 7, size: [15, 11], sides: 5, height: 25, taper: 0.14, shift: [3, -5], facade: 'cliff'}],
  },
});
