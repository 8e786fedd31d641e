import {createBridge, createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const erasmusBridge = createBridge({
  palette: {wall: 0xd0d4d8, accent: 0xe0ecf6, trim: 0xffffff},
  structure: {type: 'cableStayed', height: 29, at: [-0.2], pylon: 'invertedY', lean: 9},
});

export const cubeHouses = createBuilding({
  palette: {wall: 0xf4c838, roof: 0xb0b8bc, trim: 0xffffff, material: 'wood'},
  volumes: {
    promenade: [{size: [38, 10], height: 3, color: 0xb87860, facade: 'grid'}],
    trunks: [{x: -13.5, y: 3, row: {count: 4, step: [9, 0, 0]}, size: 3.6, sides: 6, height: 6.5, color: 0xd0c8bc}],
    cubes: [
      {x: -13.5, y: 10, z: 2.9, pitch: -54.7, row: {count: 4, step: [9, 0, 0]}, size: 1, height: 0.1},
      {yaw: 45, size: 7, height: 7, facade: 'windows', bays: 2, rows: 2},
    ],
  },
});

export const markthal = createBuilding({
  palette: {wall: 0xb4b8bc, accent: 0xe86848, roof: 0x78b858, material: 'concrete'},
  volumes: {
    arch: [
      {
        outline: listPoints(
          [-13, 0],
          [-8.5, 0],
          [-8.5, 9],
          [-7, 12.5],
          [-4, 14],
          [4, 14],
          [7, 12.5],
          [8.5, 9],
          [8.5, 0],
          [13, 0],
          [13, 11],
          [11.6, 15],
          [9, 17.4],
          [5, 18.4],
          [-5, 18.4],
          [-9, 17.4],
          [-11.6, 15],
          [-13, 11],
        ),
        depth: 28,
        facade: 'windows',
      },
    ],
    apartments: [{x: 12.4, repeat: 'x', size: [1.6, 26], height: 11.5, facade: 'balconies'}],
    mural: [{y: 3, size: [17.4, 25], height: 11.4, pattern: 'mosaic'}],
    entrance: [{size: [17.4, 26], height: 3, facade: 'curtainWall'}],
  },
});
