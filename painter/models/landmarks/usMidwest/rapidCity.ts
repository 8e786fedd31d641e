import {createBuilding} from '@veduta/painter/models/archetypes';

export const mountRushmore = createBuilding({
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0xdcd4c8, material: 'concrete'},
  volumes: {
    talus: [{z: 3, size: [42, 22], sides: 9, height: 10, taper: [0.8, 0.5], facade: 'cliff', color: 0xb8ac9c}],
    cliff: [
      {z: -1, size: [42, 16], sides: 9, height: 21, taper: [0.84, 0.7], facade: 'cliff'},
      {height: 4, taper: [0.7, 0.4], facade: 'cliff'},
    ],
    crags: [{x: -11, y: 19.4, z: 2, row: {count: 4, step: [7.4, -0.6, -0.3]}, size: [10, 9], sides: 6, height: 6, taper: 0.5, shift: [0, -2], facade: 'cliff'}],
    washington: [{x: -11, y: 13, z: 6.6, statue: 'head', height: 9.6, color: 0xe8e2d8}],
    washingtonCoat: [{x: -11, y: 7, z: 6, size: [10, 7], sides: 7, height: 7, taper: 0.5}],
    jefferson: [{x: -3.6, y: 12.4, z: 6, yaw: -12, statue: 'head', height: 9.4, color: 0xe8e2d8}],
    roosevelt: [{x: 3.8, y: 11.4, z: 5.4, statue: 'head', height: 9.4, color: 0xe8e2d8}],
    lincoln: [{x: 11.2, y: 11, z: 5.4, yaw: -20, statue: 'head', height: 9.6, hasBeard: true, color: 0xe8e2d8}],
    pines: [{x: -16, z: 14, row: {count: 7, step: [5.4, 0, 0]}, part: 'cypress', height: 7, size: 3.4}],
    mustache: [{x: 3.8, y: 13.5, z: 9.4, part: 'sphere', size: [2.8, 1], height: 0.9}],
  },
});
