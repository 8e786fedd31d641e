import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const ararat = createMountain({
  cover: 'dry',
  rock: 0x8c8ca4,
  treeLine: 5,
  snowLine: 19,
  masses: [
    {x: 12, profile: listPoints([0, 35], [5, 33.5], [13, 22], [23, 9], [32, 0])},
    {x: -24, profile: listPoints([0, 25], [7, 14], [14, 5], [20, 0])},
  ],
});

export const cascade = createBuilding({
  apron: 'garden',
  palette: {wall: 0xeee4cc},
  volumes: {
    slope: [{yaw: 90, outline: listPoints([-15, 0], [16, 0], [16, 16], [11, 16]), depth: 17}],
    terraces: [
      {z: 12.4, row: {count: 5, step: [0, 3.2, -5.2]}, size: [10, 5.4], height: 3.6, facade: 'loggia', bays: 3},
      {size: [8, 3.4], height: 0.2, color: 'lawn', hasCornice: false},
    ],
    stairs: [{x: 7, z: 14.4, repeat: 'x', row: {count: 20, step: [0, 0.8, -1.3]}, size: [3.4, 1.4], height: 0.9, hasCornice: false}],
    obelisk: [{y: 16, z: -14, size: 2, height: 15, finial: 'spike'}],
  },
});

export const republicSquare = createBuilding({
  palette: {wall: 0xe4ac8c, roof: 0xb09888},
  volumes: {
    wings: [
      {x: 11, z: 2.6, yaw: -18, repeat: 'x', size: [17, 7], height: 5, facade: 'loggia'},
      {height: 5.4, facade: 'colonnade', roof: {type: 'hip', height: 1.2}},
    ],
    tower: [
      {size: 8.4, height: 12, facade: 'gate'},
      {size: 6.4, height: 5, facade: 'clocks'},
      {size: 5.4, sides: 8, height: 3, facade: 'belfry', flag: [[0xd90012], [0x1848b0], [0xf2a800]]},
    ],
    fountain: [{z: 13, part: 'fountain', size: 10, height: 4}],
  },
});
