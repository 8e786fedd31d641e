import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const auditorium = createBuilding({
  site: 'waterfront',
  yaws: [0],
  floodlight: 0xe8f0ff,
  palette: {wall: 0xfaf8f2, roof: 0xfaf8f2, material: 'concrete'},
  volumes: {
    plinth: [{size: [38, 22], plan: 'rounded', height: 1.6, taper: 0.94, facade: 'steps', color: 'granite'}],
    hall: [{x: 3, y: 1.6, size: 15, plan: 'round', height: 18, taper: 0.08, bulge: 0.14, shift: [2, 0]}],
    sails: [
      {y: 1.6, z: 7.6, pitch: -14, repeat: 'z', outline: listPoints([-12, 0], [-7, 8], [1, 13], [13, 15], [11, 7], [13, 0], [8, 0], [5, 3], [0, 4], [-5, 3], [-8, 0]), depth: 0.8},
    ],
    foyer: [{y: 1.6, size: [18, 12], plan: 'rounded', height: 4, facade: 'curtainWall'}],
    wave: [
      {
        y: 1.6,
        outline: listPoints(
          [-18, 0],
          [-17.4, 9],
          [-14.6, 17],
          [-9.6, 23.4],
          [-3, 27],
          [4, 28],
          [11, 26.4],
          [18, 21.6],
          [11, 25],
          [4, 25.8],
          [-2, 24.4],
          [-7, 20.6],
          [-10.4, 15],
          [-11.6, 8],
          [-11, 0],
        ),
        depth: 5.4,
      },
    ],
  },
});

export const teide = createMountain({
  cover: 'dry',
  treeLine: 9,
  snowLine: 30,
  rock: 0xa07c68,
  masses: [{profile: listPoints([0, 35], [1.6, 36], [6, 30], [9, 29], [22, 14], [42, 0])}, {x: 18, z: 13, profile: listPoints([0, 14], [2.4, 13], [2, 7], [5, 0])}],
});
