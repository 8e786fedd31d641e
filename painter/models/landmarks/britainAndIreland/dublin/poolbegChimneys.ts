import {createBuilding} from '@veduta/painter/models/archetypes';

export const poolbegChimneys = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf0ece4, accent: 0xd04438, roof: 0x8c98a0, material: 'concrete'},
  volumes: {
    chimneys: [
      {x: 6, z: -2, repeat: 'x', size: 4.6, plan: 'round', height: 22, taper: 0.8, color: 0xc4bcb0},
      {height: 26, taper: 0.74, pattern: 'bands', stripeCount: 8},
      {height: 1.2, color: 'dark', finial: 'beacon'},
    ],
    turbineHall: [{z: 5, size: [24, 7], height: 6, color: 0xb0b8bc, facade: 'ribbons', roof: {type: 'gable', height: 1.2}}],
    boilerHouse: [{x: -6, z: 3.4, size: [8, 6], height: 10, color: 0xa87058, facade: 'fins'}],
  },
});
