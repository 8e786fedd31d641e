import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const ahuTongariki = createBuilding({
  isSacred: true,
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0x948878, accent: 0xb06448, material: 'concrete'},
  volumes: {
    ahu: [{size: [42, 9], height: 2.2, taper: 0.92, facade: 'rampart'}],
    moai: [
      {x: -16, y: 2.2, row: {count: 5, step: [8, 0, 0]}, size: [5.8, 3.8], plan: 'rounded', height: 7.6, bulge: 0.06, hasCornice: false},
      {height: 0.8, taper: 0.62},
      {z: 0.4, size: [4, 3.6], chamfer: 0.6, sides: 4, height: 6.6, taper: 0.9, hasCornice: false},
    ],
    brows: [{x: -16, y: 15.2, z: 2.2, row: {count: 5, step: [8, 0, 0]}, size: [3.5, 1], height: 0.8}],
    noses: [{x: -16, y: 12.6, z: 2.5, row: {count: 5, step: [8, 0, 0]}, size: [1.6, 1.4], height: 2.8, taper: 0.45, shift: [0, -0.3]}],
    lips: [{x: -16, y: 11.5, z: 2.3, row: {count: 5, step: [8, 0, 0]}, size: [2.2, 0.7], height: 0.45}],
    ears: [{x: -16, y: 12.4, row: {count: 5, step: [8, 0, 0]}, size: [4.7, 0.8], height: 3.4}],
    topknot: [
      {x: -8, y: 17.2, z: 0.4, size: 4.2, plan: 'round', height: 2.4, color: 'accent'},
      {size: 2, height: 0.7, color: 'accent'},
    ],
    eyes: [{x: -16.95, y: 14.3, z: 2.1, repeat: 'x', row: {count: 5, step: [8, 0, 0]}, size: [1.1, 0.3], height: 0.9, color: 0x5c544c}],
    arms: [
      {
        x: -16,
        y: 3.6,
        z: 0.3,
        repeat: 'x',
        row: {count: 5, step: [8, 0, 0]},
        path: listPoints([-2.7, 5.4, 0], [-3, 1.6, 0.2], [-2.2, 0.3, 1.5], [-0.4, 0.2, 1.7]),
        isSmooth: true,
        thickness: [1.3, 1, 0.6],
      },
    ],
  },
});
