import {createLighthouse} from '@veduta/painter/models/archetypes';

export const smeatonsTower = createLighthouse({
  site: 'ground',
  apron: 'garden',
  hill: {height: 4, cover: 'grass', summitRadius: 10},
  palette: {wall: 0xf8f4ec, accent: 0xd43838, roof: 0xf4f0e8},
  shaft: {size: 9.4, height: 27, taper: 0.56, bulge: -0.1, pattern: 'bands', stripeCount: 6},
});
