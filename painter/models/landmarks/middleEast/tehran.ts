import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const azadiTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf4eee0, accent: 0x48b0c8, material: 'concrete'},
  volumes: {
    arch: [
      {
        outline: listPoints(
          [-18, 0],
          [-8, 0],
          [-6, 7],
          [-3.4, 12],
          [0, 15.4],
          [3.4, 12],
          [6, 7],
          [8, 0],
          [18, 0],
          [12, 5.4],
          [8.4, 12],
          [6.6, 19],
          [6.4, 24],
          [-6.4, 24],
          [-6.6, 19],
          [-8.4, 12],
          [-12, 5.4],
        ),
        depth: 8,
      },
      {size: [12.8, 8], height: 4, taper: 1.05, facade: 'slits'},
      {size: 7, sides: 8, height: 1.6, roof: {type: 'dome', height: 1.2, size: 4, color: 'accent'}},
    ],
    tileRibs: [{x: -4, y: 16, row: {count: 5, step: [2, 0, 0]}, size: [0.35, 8.3], height: 8, color: 'accent'}],
    archBorder: [
      {
        z: 4,
        repeat: 'x',
        path: [
          [9.4, 0.4, 0],
          [6.8, 9, 0],
          [4, 15, 0],
          [0, 20, 0],
        ],
        thickness: 0.5,
        color: 'accent',
      },
    ],
  },
});

export const miladTower = createBuilding({
  palette: {wall: 0xdcd8cc, material: 'concrete'},
  volumes: {
    tower: [
      {size: 17, sides: 8, height: 4, facade: 'ribbons'},
      {size: 5.6, height: 38, taper: 0.6},
      {size: 4, sides: 12, height: 5, taper: 3.1, facade: 'diagrid', rows: 2},
      {height: 2, facade: 'ribbons'},
      {size: 11, height: 4, taper: 0.5, bulge: 0.12, facade: 'curtainWall'},
      {size: 1.8, height: 20, taper: 0.2, finial: 'beacon'},
    ],
  },
});
