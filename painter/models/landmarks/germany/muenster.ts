import {createBuilding} from '@veduta/painter/models/archetypes';

export const prinzipalmarkt = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcc8a0, roof: 0xb86048, arch: 'pointed'},
  volumes: {
    church: [{x: -2, z: -8, size: [19, 9], height: 11, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 7, color: 0x70848c}}],
    steeple: [
      {x: -14, z: -6, size: 5.6, height: 19, facade: 'lancets', rows: 2, bays: 2, corners: 'pinnacles'},
      {size: 5, sides: 8, height: 8, facade: 'belfry', corners: 'pinnacles', roof: {type: 'spire', height: 14, isOpenwork: true, color: 0xa8987c}, finial: 'cross'},
    ],
    houses: [
      {x: -8, z: 5, row: {count: 4, step: [5.2, 0, 0]}, size: [5, 8], height: 3, facade: 'loggia', bays: 3},
      {height: 5, facade: 'windows', roof: {type: 'steppedGable', height: 4.6, ridge: 'z'}},
    ],
    townHall: [
      {x: 14.4, z: 4.6, size: [8, 9.6], height: 4, facade: 'loggia', bays: 4},
      {height: 5.6, facade: 'arches', bays: 4, roof: {type: 'steppedGable', height: 8.6, ridge: 'z'}},
    ],
    pinnacles: [{on: 'townHall', x: 3.8, z: 4.8, repeat: 'x', row: {count: 4, step: [-1.05, 2.3, 0]}, size: 0.5, height: 2.8, roof: {type: 'spire', height: 2, color: 'trim'}}],
  },
  features: [{type: 'clock', on: 'steeple', size: 2.6, y: 18, z: 0.5}],
});
