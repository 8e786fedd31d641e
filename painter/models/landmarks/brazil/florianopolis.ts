import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const hercilioLuzBridge = createBridge({
  palette: {wall: 0xc0b8a8, accent: 0x9ca4b0, material: 'metal'},
  structure: {type: 'suspension', height: 19, pylon: 'braced'},
  buildings: [{at: [0], volume: [{z: 2.5, repeat: 'z', size: [24, 0.4], height: 3.4, facade: 'lattice', rows: 1, color: 'accent'}]}],
});

export const publicMarket = createBuilding({
  palette: {wall: 0xf4c850, trim: 0xfcf8ec, roof: 0xb86044, material: 'plaster'},
  volumes: {
    wings: [{z: 6.6, repeat: 'z', size: [34, 7], height: 5.4, facade: 'arches', roof: {type: 'hip', height: 2.4}}],
    towers: [{x: 15, z: 6.6, repeat: 'xz', size: [5, 7.4], height: 10, facade: 'arches', rows: 2, roof: {type: 'pyramid', height: 2.8}}],
    bridges: [{x: 15, repeat: 'x', yaw: 90, size: [7, 3], height: 6.4, facade: 'gate', parapet: 'balustrade'}],
    entrance: [{z: 10, size: [7, 1.4], height: 6.4, facade: 'loggia', bays: 1, roof: {type: 'dutchGable', height: 2.6, ridge: 'z'}}],
  },
});
