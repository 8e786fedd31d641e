import type {CityDefinition} from '@veduta/atlas/listedCity';

export const manaus: CityDefinition = {
  placeId: '3663517',
  terrain: ['river'],
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['ferry'],
  landmarks: {
    amazonTheater: {lat: -3.13, lon: -60.023, name: {en: 'Amazon Theatre', pt: 'Teatro Amazonas', es: 'Teatro Amazonas', it: 'Teatro Amazonas', fr: 'Théâtre Amazonas'}},
    rioNegroBridge: {lat: -3.121, lon: -60.08, name: {en: 'Rio Negro Bridge', pt: 'Ponte Rio Negro'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: -3.131, lon: -60.024, character: 'oldTown'},
    {name: 'Ponta Negra', lat: -3.063, lon: -60.101, character: 'waterfront'},
    {name: 'Adrianópolis', lat: -3.103, lon: -60.011, character: 'towers'},
    {name: 'Educandos', lat: -3.141, lon: -60.011, character: 'waterfront'},
  ],
};
