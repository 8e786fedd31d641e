import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const culturalCenter = createBuilding({
  palette: {wall: 0xd4a878, material: 'concrete'},
  volumes: {
    galleries: [{z: -9, size: [38, 9], height: 9, taper: 1.04, facade: 'ribbons', rows: 1}],
    wings: [{x: 15.6, repeat: 'x', size: [7, 12], height: 7, taper: [1, 0.6], shift: [0, -2.4]}],
    pool: [{z: 5, size: 21, plan: 'round', height: 0.4, facade: 'basin'}],
    globe: [{z: 5, profile: listPoints([5, 0], [8.2, 3.4], [9.2, 7.6], [8, 12.2], [4.6, 15.6], [0, 16.8]), isSmooth: true}],
  },
});

export const monumentalArch = createBuilding({
  palette: {wall: 0xdce0e4, material: 'metal'},
  volumes: {
    footings: [{x: 15, repeat: 'x', size: 4, plan: 'round', height: 1.4, color: 'granite'}],
    arch: [{path: listPoints([-15, 0, 0], [-11, 17, 0], [-5.6, 28, 0], [0, 31, 0], [5.6, 28, 0], [11, 17, 0], [15, 0, 0]), isSmooth: true, thickness: 1.6}],
    clock: [{y: 16, size: [7, 1.2], height: 5.6, color: 0x3c4858}],
    cables: [{repeat: 'x', path: listPoints([6, 27, 0], [2, 21, 0], [11, 17, 0], [3, 16, 0], [13.6, 6, 0]), thickness: 0.25}],
  },
  features: [{type: 'clock', on: 'clock', size: 4.6, y: 2.8}],
});
