import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const potalaPalace = createBuilding({
  isSacred: true,
  palette: {wall: 0xfaf6ec, accent: 0xa44438, material: 'concrete'},
  volumes: {
    hill: [{size: [44, 24], chamfer: 6, height: 6, taper: [0.92, 0.7], facade: 'cliff', color: 0xa09c78}],
    whitePalace: [
      {y: 4, size: [38, 13], height: 6, taper: 0.96, facade: 'slits', rows: 2, bays: 14},
      {height: 6, taper: 0.96, facade: 'windows'},
      {height: 0.9, color: 'accent', roof: {type: 'slab', height: 0.2, color: 'wall'}},
    ],
    redPalace: [{x: -2, y: 10, z: 1, size: [15, 12.6], height: 12, taper: 0.92, color: 'accent', facade: 'windows'}],
    eastWing: [
      {x: 11, y: 16, size: [10, 9], height: 3.6, facade: 'windows'},
      {height: 0.9, color: 'accent'},
    ],
    goldenRoofs: [{on: 'redPalace', x: -4.4, row: {count: 3, step: [4.4, 0, 0]}, size: 3, height: 1.2, color: 'accent', roof: {type: 'curved', height: 2, color: 'gold'}}],
    stairways: [{z: 10, repeat: 'x', outline: listPoints([-1, 0], [18, 0], [18, 1.4], [2, 8], [-1, 8]), depth: 3, facade: 'steps'}],
    stairCopings: [
      {
        z: 11.4,
        repeat: 'x',
        path: [
          [18, 1.6, 0],
          [2, 8.2, 0],
          [0, 8.2, 0],
        ],
        thickness: 0.8,
        color: 'accent',
      },
    ],
  },
});
