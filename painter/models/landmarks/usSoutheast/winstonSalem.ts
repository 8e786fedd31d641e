import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const shellStation = createBuilding({
  palette: {wall: 0xf8c828, accent: 0xf0b420, trim: 0xd83830, material: 'concrete'},
  volumes: {
    scallop: [{outline: listPoints([6, 0], [6, 2], [9, 6], [9.2, 10], [7, 14], [3.6, 16.2], [0, 16.8]), depth: 7}],
    outerRibs: [{z: 3.3, repeat: 'xz', path: listPoints([3, 1, 0], [8, 7, 0]), thickness: [0.8, 2.6], color: 'accent'}],
    middleRibs: [{z: 3.3, repeat: 'xz', path: listPoints([2.2, 1, 0], [7.4, 11.6, 0]), thickness: [0.8, 3], color: 'accent'}],
    innerRibs: [{z: 3.3, repeat: 'xz', path: listPoints([1.2, 1, 0], [4.2, 14.8, 0]), thickness: [0.8, 3.2], color: 'accent'}],
    centerRibs: [{z: 3.3, repeat: 'z', path: listPoints([0, 1, 0], [0, 16, 0]), thickness: [0.8, 3.2], color: 'accent'}],
    doorway: [{z: 4.2, size: [4, 2.6], height: 6}],
    pumps: [
      {x: 7, z: 9, repeat: 'x', size: 1.6, plan: 'round', height: 5, color: 'trim'},
      {part: 'sphere', height: 1.8, color: 'white'},
    ],
  },
  features: [{type: 'window', on: 'doorway', size: [2.6, 5], y: 0.3}],
});
