import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xd0c4b4, roof: 0xb8a898},
  volumes: {
    nave: [{size: [17, 24], height: 12, facade: 'arches'}],
    dome: [
      {on: 'nave', z: -5, size: 10, sides: 16, height: 6, facade: 'pairedColumns', roof: {type: 'dome', height: 5.6, ribs: 'trim'}},
      {size: 2, height: 2},
      {statue: 'figure', height: 3},
    ],
    front: [
      {against: 'nave', size: [12, 3], height: 7, facade: 'colonnade'},
      {height: 6.4, facade: 'colonnade', roof: {type: 'pediment', height: 2.6, ridge: 'z'}},
    ],
    towers: [
      {x: 8.6, z: 12, repeat: 'x', size: 5.2, height: 14, facade: 'windows', bays: 1},
      {size: 4.8, height: 5, facade: 'belfry', bays: 1},
      {size: 4, sides: 8, height: 4, facade: 'belfry', roof: {type: 'bellDome', height: 3.4}, finial: 'cross'},
    ],
  },
});

export const nevadoDeToluca = createMountain({
  cover: 'forest',
  rock: 0x988880,
  treeLine: 11,
  snowLine: 21,
  masses: [{skyline: listPoints([-44, 0], [-30, 12], [-20, 25], [-15, 31], [-11, 27], [-6, 29], [0, 25], [6, 28], [11, 33], [15, 28], [19, 29], [30, 13], [44, 0]), depth: 42}],
});
