import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const guitarHotel = createBuilding({
  floodlight: 0xc090ff,
  palette: {wall: 0xe4e8ec, glass: 0x58a0d8, accent: 0xb8e0ff, material: 'metal'},
  volumes: {
    body: [
      {
        outline: listPoints([10, 0], [13.4, 4], [14.4, 9], [13, 14.6], [9.4, 19.4], [8.6, 23], [10.4, 28], [11, 33], [9, 38.6], [7.4, 39], [6.4, 34.6], [3.6, 32.6], [0, 32.6]),
        depth: 7,
        facade: 'curtainWall',
        color: 'glass',
      },
    ],
    strings: [{x: -2, y: 6, z: 3.7, row: {count: 6, step: [0.8, 0, 0]}, size: 0.26, height: 40, color: 'neon'}],
    neck: [{y: 30, z: 2.4, size: [5, 2], height: 14, color: 0x48607c}],
    bridge: [{y: 5, z: 3.7, row: {count: 3, step: [0, 6, 0]}, size: [6.4, 0.7], height: 1.4}],
    lagoon: [{z: 10, size: [28, 9], plan: 'round', height: 0.5, facade: 'basin'}],
  },
});
