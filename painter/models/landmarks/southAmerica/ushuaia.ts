import {createLighthouse} from '@veduta/painter/models/archetypes';

export const lesEclaireursLighthouse = createLighthouse({
  site: 'offshore',
  hill: {height: 4, cover: 'rock', summitRadius: 10},
  palette: {wall: 0xd03c34, accent: 0xfaf8f0, roof: 0x30343c, trim: 0x484850},
  shaft: {size: 6.4, height: 19, taper: 0.8, pattern: 'bands', stripeCount: 3},
});
