import type {CityDefinition} from '@veduta/atlas/listedCity';

export const readingPennsylvania: CityDefinition = {
  placeId: '5207728',
  terrain: ['hills'],
  houseKits: ['brownstone'],
  landmarks: {
    pagoda: {lat: 40.336, lon: -75.905, name: {en: 'Reading Pagoda'}},
  },
};
