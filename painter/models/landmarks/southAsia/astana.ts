import {createBuilding} from '@veduta/painter/models/archetypes';

export const baiterek = createBuilding({
  apron: 'round',
  palette: {wall: 0xf8f8f4, material: 'metal'},
  volumes: {
    trunk: [
      {size: 17, plan: 'round', height: 1.4},
      {size: 3, height: 37},
      {part: 'sphere', height: 11, color: 'gold'},
    ],
    branches: [
      {
        repeat: 12,
        path: [
          [4.4, 1, 0],
          [2.4, 14, 0.8],
          [2.4, 26, 1.6],
          [4.6, 37, 3],
          [6.8, 47, 3.6],
        ],
        isSmooth: true,
        thickness: 0.55,
      },
    ],
    braces: [
      {
        repeat: 12,
        path: [
          [2.4, 22, 0],
          [3.6, 33, -2],
          [4.8, 42, -4.4],
        ],
        thickness: 0.35,
      },
    ],
  },
});

export const khanShatyr = createBuilding({
  palette: {wall: 0xe4e4dc, accent: 0xc4ccd4, material: 'metal'},
  floodlight: 0xd0a0ff,
  volumes: {
    tent: [
      {size: [36, 30], plan: 'round', height: 3, taper: 0.94, facade: 'ribbons'},
      {height: 23, taper: 0.06, bulge: -0.2, shift: [5, 0], pattern: 'flutes', stripeCount: 32},
      {size: 2.6, sides: 6, height: 3, taper: 1.3, shift: [0.6, 0], facade: 'lattice'},
      {size: 1.4, height: 9, taper: 0.1, shift: [2, 0]},
    ],
  },
});
