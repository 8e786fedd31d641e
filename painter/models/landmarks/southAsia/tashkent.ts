import {createBuilding} from '@veduta/painter/models/archetypes';

export const tvTower = createBuilding({
  palette: {wall: 0xe8e8e4, accent: 0xd84838, material: 'metal'},
  volumes: {
    legs: [
      {
        repeat: 3,
        path: [
          [0, 0, 11],
          [0, 19, 1],
        ],
        thickness: 1.4,
      },
    ],
    tower: [
      {size: 3, sides: 8, height: 19},
      {size: 8, sides: 12, height: 5.4, bulge: 0.15, facade: 'ribbons'},
      {size: 3.4, sides: 6, height: 19, facade: 'lattice', rows: 8},
      {size: 5, plan: 'round', height: 3.6, facade: 'ribbons'},
      {size: 1.8, height: 22, taper: 0.25, pattern: 'bands', stripeCount: 7, finial: 'beacon'},
    ],
  },
});

export const chorsuBazaar = createBuilding({
  palette: {wall: 0xe4d4b0, roof: 0x40b8c4, accent: 0x3884c0, arch: 'pointed'},
  volumes: {
    hall: [{size: 28, sides: 24, height: 4.4, facade: 'loggia', roof: {type: 'dome', height: 11, pattern: 'bands', stripeCount: 7, ribs: 'trim'}}],
    pavilions: [{x: 15, z: 10, repeat: 'x', size: 9, sides: 12, height: 3, facade: 'loggia', roof: {type: 'dome', height: 3.6}}],
  },
});
