import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const aqueduct = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd4a088, trim: 0xdcb098},
  volumes: {
    arches: [
      {size: [44, 2.6], height: 15, facade: 'viaduct', bays: 7, opening: [0.7, 0.88]},
      {size: [44, 2], height: 0.8, facade: 'basin'},
    ],
  },
});

export const penaDeBernal = createMountain({
  cover: 'dry',
  rock: 0xc0a890,
  treeLine: 13,
  masses: [{shape: 'horn', skyline: listPoints([-38, 0], [-24, 7], [-14, 14], [-10, 27], [-5, 36], [0, 40], [4, 37], [7, 28], [11, 24], [14, 13], [26, 6], [38, 0]), depth: 38}],
});
