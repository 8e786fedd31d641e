import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cristoDeCopoya = createBuilding({
  isSacred: true,
  hill: {height: 9, cover: 'forest', summitRadius: 11},
  palette: {wall: 0xdce4ec, material: 'metal'},
  volumes: {
    base: [{size: 13, plan: 'round', height: 2, taper: 0.86, facade: 'steps'}],
    crossHalves: [
      {
        y: 2,
        repeat: 'x',
        outline: listPoints(
          [-4.6, 0],
          [-2, 0],
          [-1.4, 15],
          [-1.8, 20],
          [-8, 22.4],
          [-8, 23.4],
          [-1, 22.8],
          [-1.3, 25.6],
          [0, 27],
          [0, 34],
          [-2.8, 34],
          [-2.8, 25.6],
          [-10.4, 25.6],
          [-10.4, 20],
          [-3, 18],
        ),
        depth: 3,
      },
    ],
  },
});
