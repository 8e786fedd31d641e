import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const mountRushmore = createBuilding({
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0xe0d6c8, material: 'concrete'},
  volumes: {
    talus: [{z: 3, size: [42, 22], sides: 9, height: 10, taper: [0.8, 0.5], facade: 'cliff', color: 0xb8ac9c}],
    cliff: [
      {z: -1, size: [42, 15], sides: 9, height: 21, taper: [0.88, 0.7], facade: 'cliff'},
      {height: 5, taper: [0.7, 0.4], facade: 'cliff'},
    ],
    crags: [{x: -11, y: 21.4, z: 2.4, row: {count: 4, step: [7.4, -0.9, -0.3]}, size: [9, 8], sides: 6, height: 5, taper: 0.5, shift: [0, -2], facade: 'cliff'}],
    necks: [{x: -11, y: 8, z: 5.4, row: {count: 4, step: [7.4, -0.8, -0.2]}, size: [9, 7], sides: 7, height: 7, taper: 0.6}],
    washington: [{x: -11.4, y: 13.6, z: 6, yaw: -8, statue: 'portrait', height: 10, hairStyle: 'wig', color: 'wall'}],
    lapels: [{x: -11.4, y: 8.6, z: 8.4, pitch: -14, outline: listPoints([0.2, 0], [3.4, 3.4], [2.2, 5], [0, 2.6]), depth: 0.9}],
    jefferson: [{x: -3.8, y: 13.2, z: 5.2, yaw: -16, pitch: -7, statue: 'portrait', height: 9.6, hairStyle: 'wig', color: 'wall'}],
    roosevelt: [{x: 3.6, y: 11.6, z: 4.8, statue: 'portrait', height: 9.4, hasMustache: true, color: 'wall'}],
    lincoln: [{x: 11.6, y: 11.6, z: 5.2, yaw: -24, statue: 'portrait', height: 9.8, beardStyle: 'chin', color: 'wall'}],
    pines: [{x: -16, z: 14, row: {count: 7, step: [5.4, 0, 0]}, part: 'cypress', height: 7, size: 3.4}],
  },
});
