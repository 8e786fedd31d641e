import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const flowerClock = createBuilding({
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0xfaf8f0, accent: 0xe04868, material: 'concrete'},
  volumes: {
    bank: [{yaw: 90, outline: listPoints([-12, 0], [13, 0], [10, 11]), depth: 27, color: 'lawn'}],
    dial: [
      {y: 5.8, z: 0.4, pitch: 26.6, size: 22, plan: 'round', height: 0.7, color: 'accent'},
      {size: 19, height: 0.2, color: 0xf8d048},
      {size: 17.6, height: 0.1, color: 0x488848},
    ],
    hourMarks: [
      {y: 7, z: 1, pitch: 26.6, size: 15, plan: 'star', sides: 12, height: 0.2},
      {size: 12, plan: 'round', height: 0.1, color: 0x68a858},
    ],
    hands: [{path: listPoints([-3.4, 9, -1.4], [0, 7.9, 1.4], [4.6, 10.2, -3.6]), thickness: 0.8}],
    pines: [{x: 16, z: -7, repeat: 'x', part: 'tree', height: 15, size: 9}],
  },
});
