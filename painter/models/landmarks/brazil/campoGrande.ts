import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const macawSquare = createBuilding({
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0x3068d0, accent: 0xe03830, trim: 0xf8c830, material: 'gloss'},
  volumes: {
    lawn: [{size: [34, 18], plan: 'round', height: 0.6, color: 'lawn'}],
    perches: [{x: -10, row: {count: 3, step: [10, 0, 0]}, size: 2.4, plan: 'round', height: 6, taper: 0.7, color: 'wood'}],
    blueMacaw: [{y: 5, profile: listPoints([0, 0], [2.4, 2], [3, 5.6], [2.1, 9], [2.2, 11], [0, 13]), isSmooth: true}],
    redMacaw: [{x: -10, y: 5, profile: listPoints([0, 0], [2.4, 2], [3, 5.6], [2.1, 9], [2.2, 11], [0, 13]), isSmooth: true, color: 'accent'}],
    yellowMacaw: [{x: 10, y: 5, profile: listPoints([0, 0], [2.4, 2], [3, 5.6], [2.1, 9], [2.2, 11], [0, 13]), isSmooth: true, color: 'trim'}],
    leftWings: [
      {x: -10, row: {count: 3, step: [10, 0, 0]}, path: listPoints([-2, 13, 0], [-3, 10, -0.6], [-2, 4, -3]), isSmooth: true, thickness: [1.4, 2.8, 0.4], color: 0x3888d8},
    ],
    rightWings: [{x: -10, row: {count: 3, step: [10, 0, 0]}, path: listPoints([2, 13, 0], [3, 10, -0.6], [2, 4, -3]), isSmooth: true, thickness: [1.4, 2.8, 0.4], color: 0x3888d8}],
    tails: [{x: -10, row: {count: 3, step: [10, 0, 0]}, path: listPoints([0, 7, -1.6], [0, 0.6, -7]), thickness: [2.4, 0.6]}],
    beaks: [{x: -10, row: {count: 3, step: [10, 0, 0]}, path: listPoints([0, 16, 1.4], [0, 15.8, 3], [0, 14.2, 3.4]), isSmooth: true, thickness: [1.8, 1.4, 0.2], color: 'dark'}],
    eyes: [{x: -8.8, y: 15.9, z: 1.5, repeat: 'x', row: {count: 3, step: [10, 0, 0]}, part: 'sphere', height: 0.8, color: 'white'}],
  },
});
