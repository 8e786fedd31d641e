import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const designMuseum = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xc4c0b8, accent: 0x585c64, material: 'concrete'},
  volumes: {
    prow: [{x: 11, plan: listPoints([-5, -5], [-5, 4], [6, 7], [4, -5]), height: 11, taper: 1.7, shift: [1, 1], pattern: 'bands', stripeCount: 21}],
    hall: [{x: -2, z: -2, size: [8, 9], height: 10.8, taper: 1.8, twist: 14, pattern: 'bands', stripeCount: 21}],
    hull: [
      {x: -15, z: 4, yaw: 70, size: [19, 5], plan: 'lens', height: 2.6, taper: 1.12, color: 'dark'},
      {height: 0.4, color: 'white'},
      {size: 1.2, sides: 8, height: 3.4, color: 0xe0b060},
    ],
    masts: [{x: -16.7, y: 3, z: 8.7, row: {count: 3, step: [1.8, 0, -5]}, size: 0.45, height: 15, color: 'wood'}],
    yards: [
      {x: -16.7, y: 8, z: 8.7, row: {count: 3, step: [1.8, 0, -5]}, size: [7, 0.3], height: 0.3, color: 'white'},
      {y: 3.4, size: [5.4, 0.3], height: 0.3, color: 'white'},
      {y: 3, size: [3.6, 0.3], height: 0.3, color: 'white'},
    ],
  },
});
