import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const tribuneTower = createBuilding({
  palette: {wall: 0xc88c64, trim: 0xecdcc0, roof: 0x58a890, material: 'brick'},
  volumes: {
    block: [{x: 6, size: [18, 12], height: 12, facade: 'windows'}],
    tower: [
      {x: -4, z: 2, size: 8.4, height: 28, facade: 'windows'},
      {height: 6, facade: 'clocks', parapet: 'balustrade'},
      {size: 6.6, height: 3, facade: 'arches', roof: {type: 'pavilion', height: 8, dormers: 1}, flag: 'US'},
    ],
  },
});

export const portCranes = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf4f4f0, accent: 0xd85040, material: 'metal'},
  volumes: {
    quay: [{size: [36, 22], height: 0.6, color: 'granite'}],
    gantries: [
      {x: 9, repeat: 'x', size: 8, height: 14, facade: 'lattice', rows: 2},
      {size: [4, 7], z: -4, height: 3},
    ],
    booms: [{x: 9, repeat: 'x', path: listPoints([0, 14, -11], [0, 14, 4], [0, 24, 15]), thickness: 1.5}],
    aFrames: [{x: 9, repeat: 'x', path: listPoints([-3.6, 14, 4], [0, 24, 2], [3.6, 14, 4]), thickness: 0.7}],
    stays: [{x: 9, repeat: 'x', path: listPoints([0, 14.6, -10], [0, 24, 2], [0, 23, 14]), thickness: 0.35}],
    redContainers: [{x: -12, y: 0.6, z: 8, row: {count: 3, step: [12, 0, 0]}, size: [6, 2.4], height: 2.4, color: 'accent'}],
    blueContainers: [
      {y: 0.6, z: -4, row: {count: 3, step: [0, 0, 3]}, size: [6, 2.4], height: 2.4, color: 0x3878b8},
      {height: 2.4, color: 0xe8a838},
    ],
  },
});
