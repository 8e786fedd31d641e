import {createBuilding} from '@veduta/painter/models/archetypes';

export const skytree = createBuilding({
  floodlight: 0x90c8ff,
  palette: {wall: 0xe8f0f6, material: 'metal'},
  volumes: {
    core: [{size: 4, plan: 'round', height: 56, taper: 0.5}],
    tower: [
      {size: 10, sides: 6, height: 41, taper: 0.48, facade: 'lattice', rows: 12},
      {size: 5.6, plan: 'round', height: 4.4, taper: 1.6, facade: 'ribbons', rows: 2},
      {size: 4.2, sides: 6, height: 10, taper: 0.85, facade: 'lattice', rows: 4},
      {size: 4.6, plan: 'round', height: 2.6, taper: 1.35, facade: 'ribbons', rows: 1},
      {size: 3, height: 4, taper: 0.6},
      {size: 1.4, height: 14},
      {size: 2, height: 1.2, finial: 'beacon'},
    ],
  },
});
