import {createBuilding} from '@veduta/painter/models/archetypes';

export const rhineTower = createBuilding({
  palette: {wall: 0xd4d0c8, accent: 0xd84440, material: 'concrete'},
  volumes: {
    tower: [
      {z: -6, size: 6, plan: 'round', height: 42, taper: 0.55, bulge: -0.08},
      {height: 3, taper: 2.1},
      {height: 4.4, taper: 1.55, facade: 'curtainWall'},
      {height: 0.8},
      {size: 8, height: 2, facade: 'ribbons'},
      {size: 3.4, height: 1.6, tiers: 3, shrink: 0.85, parapet: 'gallery'},
      {size: 1, height: 10, pattern: 'bands', finial: 'beacon'},
    ],
    whiteZollhof: [{x: -10, z: 5, size: 8, plan: 'cross', height: 13, twist: 12, shift: [-1, 0], color: 'white', facade: 'windows'}],
    steelZollhof: [{z: 6, size: 7, plan: 'rounded', height: 8, twist: -20, bulge: 0.08, color: 'steel', facade: 'windows'}],
    brickZollhof: [{x: 10, z: 5, size: 8, plan: 'redented', height: 11, shift: [1, 0], color: 0xb05c44, facade: 'windows'}],
  },
});
