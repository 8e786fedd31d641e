import type {CityDefinition} from '@veduta/atlas/listedCity';

export const piracicaba: CityDefinition = {
  placeId: '3453643',
  terrain: ['river'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    centralSugarMill: {lat: -22.717, lon: -47.656, name: {en: 'Engenho Central'}},
  },
};
