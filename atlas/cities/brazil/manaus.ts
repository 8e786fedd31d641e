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
};
