import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cliffs = createBuilding({
  site: 'waterfront',
  yaws: [0],
  palette: {wall: 0xf0e8d4, accent: 0xdcd0b8, material: 'concrete'},
  volumes: {
    sea: [{x: 10, size: [24, 18], plan: 'round', height: 0.3, color: 'water'}],
    headland: [{x: -11, part: 'rock', size: [24, 22], height: 20, color: 'wall'}],
    arch: [
      {outline: listPoints([-8, 0], [1, 0], [1.6, 7], [3, 11.6], [5, 13], [7, 10], [8, 4], [8, 0], [12.4, 0], [11.4, 7], [9.6, 14], [7, 18], [3, 19.6], [-8, 19.8]), depth: 4.6},
    ],
    turf: [{x: -2.6, y: 19.6, size: [12, 4.8], plan: 'rounded', height: 0.4, color: 'lawn'}],
    needle: [{x: 17, z: -3, profile: listPoints([3, 0], [2.9, 5], [2.2, 10], [1.2, 14], [0, 17]), sides: 7, pattern: 'bands', stripeCount: 11}],
  },
});
