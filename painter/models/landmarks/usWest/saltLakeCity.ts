import {createBuilding} from '@veduta/painter/models/archetypes';

export const temple = createBuilding({
  isSacred: true,
  apron: 'garden',
  floodlight: 0xe0d8c8,
  palette: {wall: 0xdcdcd8, roof: 0x8ca4a0},
  volumes: {
    hall: [
      {size: [15, 22], height: 12, facade: 'pilasters', bays: 5, rows: 2},
      {height: 3, facade: 'oculi', bays: 5, parapet: 'battlements', roof: {type: 'hip', height: 1.6, size: [13, 20]}},
    ],
    sideTowers: [
      {x: 6.2, z: 12, repeat: 'xz', size: 4.8, height: 18, facade: 'pilasters', bays: 1, rows: 4, corners: 'pinnacles'},
      {size: 3.4, height: 3.6, facade: 'arches', bays: 1, corners: 'pinnacles', roof: {type: 'spire', height: 8, size: 2.4, color: 'wall'}},
    ],
    centerTowers: [
      {z: 12.6, repeat: 'z', size: 6, height: 21.5, facade: 'pilasters', bays: 1, rows: 3, corners: 'pinnacles'},
      {size: 4.2, height: 4.6, facade: 'arches', bays: 1, corners: 'pinnacles', roof: {type: 'spire', height: 10, size: 3, color: 'wall'}},
    ],
    angel: [{y: 35.4, z: 12.6, statue: 'figure', height: 4, color: 'gold', rightArm: 'pointing'}],
  },
});
