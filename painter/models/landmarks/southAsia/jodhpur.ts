import {createBuilding} from '@veduta/painter/models/archetypes';

export const mehrangarh = createBuilding({
  palette: {wall: 0xcc9468, roof: 0xe4c8a0, arch: 'ogee'},
  volumes: {
    cliff: [{size: [38, 20], chamfer: 5, height: 8, taper: 0.8, facade: 'cliff', color: 0xac7858, hasCornice: false}],
    palace: [
      {y: 8, size: [22, 10], height: 8, pattern: 'ashlar'},
      {height: 5.4, facade: 'pairedArches', parapet: 'gallery', corners: 'chhatris'},
    ],
    bastions: [{x: -12, y: 7, z: 4.4, row: {count: 4, step: [8, 0, 0]}, size: 5, sides: 10, height: 8, taper: 0.9, parapet: 'battlements'}],
    blueHouses: [{x: -16, z: 12, row: {count: 5, step: [8, 0, 0]}, size: 4.6, height: 4.6, color: 0x6898e0, facade: 'windows', hasCornice: false}],
    paleHouses: [{x: -12, z: 14, row: {count: 4, step: [8, 0, 0]}, size: 4, height: 2.8, color: 0x98c0f0, facade: 'windows', hasCornice: false}],
  },
});
