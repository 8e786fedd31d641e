import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const royalOntarioMuseum = createBuilding({
  palette: {wall: 0xd4bc94, roof: 0x6ca490, trim: 0xe4e8ec, glass: 0x48688c, material: 'metal'},
  volumes: {
    wings: [{x: 13, z: -4, repeat: 'x', size: [8, 18], height: 11, facade: 'arches', rows: 2, pattern: 'ashlar', roof: {type: 'hip', height: 3}}],
    centerCrystal: [{z: 1, yaw: 20, size: 11, height: 15, taper: 1.25, shift: [1, 3], slope: 5, color: 'trim', facade: 'fins', bays: 3}],
    leftCrystal: [{x: -6, z: 7, yaw: -8, outline: listPoints([-4, 0], [5, 0], [4, 7], [-10, 15]), depth: 8, color: 'trim'}],
    rightCrystal: [{x: 7, z: 8, yaw: 10, outline: listPoints([-5, 0], [4, 0], [11, 14], [-4, 8]), depth: 8, color: 'trim'}],
    leftGlazing: [{x: -6, z: 7, yaw: -8, outline: listPoints([1, 0], [3.4, 0], [-7, 12.6], [-8, 11.4]), depth: 8.3, color: 'glass'}],
    rightGlazing: [{x: 7, z: 8, yaw: 10, outline: listPoints([-4.4, 3], [7.6, 8], [8.8, 10.6], [-4.2, 4.6]), depth: 8.3, color: 'glass'}],
  },
});
