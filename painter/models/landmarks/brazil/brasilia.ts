import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const nationalCongress = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf8f8f4, glass: 0x6890a8, material: 'concrete'},
  volumes: {
    platform: [
      {size: [41, 14], height: 3, facade: 'curtainWall'},
      {size: [44, 16], height: 0.6},
    ],
    towers: [{x: 2.6, z: -11, repeat: 'x', size: [3.6, 8], height: 33, facade: 'ribbons'}],
    link: [{y: 15, z: -11, size: [2, 3], height: 4}],
    senate: [{x: -12, y: 3.6, size: 10, plan: 'round', height: 0, roof: {type: 'dome', height: 4, color: 'wall'}}],
    chamber: [{x: 12, y: 3.6, profile: listPoints([2.6, 0], [6, 1.6], [8.4, 4.4], [8, 4.4], [0, 3.8])}],
    ramp: [{x: -2, z: 8, yaw: -90, outline: listPoints([-0.1, 3], [9, 0], [10, 0], [0, 3.6]), depth: 3}],
  },
});

export const cathedral = createBuilding({
  isSacred: true,
  apron: 'round',
  palette: {wall: 0xfafaf8, glass: 0x58a0b8, material: 'concrete'},
  volumes: {
    pool: [{size: 33, plan: 'round', height: 0.4, facade: 'basin'}],
    glazing: [{profile: listPoints([13, 0], [8.4, 4.6], [5, 9.6], [3.8, 14], [0, 14.2]), color: 'glass', sides: 16}],
    ribs: [
      {
        repeat: 16,
        path: listPoints([13.6, 0, 0], [8.8, 4.8, 0], [5.2, 10, 0], [4.2, 14.4, 0], [5.2, 18.4, 0], [7.4, 22, 0]),
        isSmooth: true,
        thickness: [0.5, 1, 1.5, 1.5, 1, 0.2],
      },
    ],
    crossShaft: [{y: 14, size: 0.5, height: 8, finial: 'cross'}],
  },
});

export const alvoradaPalace = createBuilding({
  apron: 'garden',
  palette: {wall: 0xfafaf8, glass: 0x68a8a8, material: 'concrete'},
  volumes: {
    palace: [
      {size: [38, 11], height: 1.4},
      {size: [36, 9], height: 6.4, facade: 'curtainWall'},
      {size: [40, 12], height: 0.5},
    ],
    columns: [
      {
        x: -16.5,
        z: 6.4,
        repeat: 'z',
        row: {count: 7, step: [5.5, 0, 0]},
        outline: listPoints([0.2, 0], [1, 1], [2.75, 1.5], [2.75, 1.9], [1.4, 2.6], [0.6, 4.4], [0.15, 7.8], [0, 7.8]),
        depth: 0.5,
      },
    ],
    pool: [{z: 13, size: [30, 8], height: 0.4, facade: 'basin'}],
  },
});
