import {createBuilding} from '@veduta/painter/models/archetypes';

export const danubeTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0dcd4, accent: 0xd83c38, material: 'concrete'},
  volumes: {
    tower: [
      {size: 12, plan: 'round', height: 2.4, facade: 'ribbons'},
      {size: 5, height: 40, taper: 0.56},
      {height: 1.6, taper: 3, parapet: 'gallery'},
      {size: 6, height: 2},
      {size: 8.4, height: 5, taper: 1.08, facade: 'ribbons', rows: 2},
      {height: 1.4, taper: 0.3},
      {size: 2, height: 6},
      {size: 1.2, height: 15, taper: 0.4, pattern: 'bands', stripeCount: 7, finial: 'beacon'},
    ],
  },
});
