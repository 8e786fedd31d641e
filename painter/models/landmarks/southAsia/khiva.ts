import {createBuilding} from '@veduta/painter/models/archetypes';

export const kaltaMinor = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcbc8c, accent: 0x2870b0, roof: 0x38b8b8, arch: 'pointed'},
  volumes: {
    minaret: [
      {x: 10, z: 5, size: 13, plan: 'round', height: 3, taper: 0.97},
      {height: 18, taper: 0.76, color: 'roof', pattern: 'bands', stripeCount: 11},
      {height: 2.4, color: 'white', pattern: 'checker', stripeCount: 24},
    ],
    madrasa: [{x: -7, z: -5, size: [24, 9], height: 8, facade: 'loggia', rows: 2, corners: 'cupolas'}],
  },
  features: [{type: 'iwan', on: 'madrasa', size: [9, 13]}],
});
