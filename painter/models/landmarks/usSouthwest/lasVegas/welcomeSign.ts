import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const welcomeSign = createBuilding({
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0xfcf8ec, accent: 0xf04038, material: 'gloss'},
  volumes: {
    posts: [{x: -5.4, row: {count: 2, step: [3.8, 0, 0]}, size: 0.8, height: 25, color: 0x4c98d0}],
    crossbar: [{x: -3.5, y: 24.4, size: [4.6, 0.9], height: 0.8, color: 0x4c98d0}],
    rim: [{y: 8, outline: listPoints([1, 0], [12, 5], [12, 6.4], [1, 11.4], [0, 11.4]), depth: 1.4, color: 0xf8c838}],
    board: [{y: 8.8, outline: listPoints([0.8, 0], [10.8, 4.6], [10.8, 5.2], [0.8, 9.8], [0, 9.8]), depth: 1.8}],
    coins: [
      {x: -8.1, y: 18, z: 0.9, pitch: 90, row: {count: 7, step: [2.7, 0, 0]}, size: 2.6, plan: 'round', height: 0.4},
      {size: 1.2, height: 0.1, color: 'accent'},
    ],
    redBand: [{y: 12.6, size: [14, 2.1], height: 1.9, color: 'neon'}],
    blueBands: [{y: 11, row: {count: 2, step: [0, 4.2, 0]}, size: [6.4, 2.1], height: 0.8, color: 0x3c78c0}],
    starburst: [
      {
        x: -3.5,
        y: 25,
        z: 0.7,
        outline: listPoints([0.1, -4], [0.6, -1.4], [2.2, -2.2], [1.4, -0.6], [4, 0], [1.4, 0.6], [2.2, 2.2], [0.6, 1.4], [0, 4.4]),
        depth: 0.6,
        color: 'neon',
      },
    ],
    palms: [{x: 12, z: -4, repeat: 'x', part: 'palm', height: 13, size: 8}],
  },
});
