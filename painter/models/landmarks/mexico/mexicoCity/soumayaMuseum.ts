import {createBuilding} from '@veduta/painter/models/archetypes';

export const soumayaMuseum = createBuilding({
  palette: {wall: 0xd4dae0, accent: 0xbcc4d0, material: 'metal'},
  volumes: {
    terrace: [{size: [30, 24], plan: 'rounded', height: 1.6, taper: 0.86, facade: 'steps', color: 'granite'}],
    shell: [{y: 1.6, size: [23, 17], plan: 'rounded', height: 22, taper: 1.16, bulge: -0.3, twist: 26, pattern: 'checker', stripeCount: 22}],
  },
});
