import type {CityDefinition} from '@veduta/atlas/listedCity';

export const perpignan: CityDefinition = {
  placeId: '2987914',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    castillet: {lat: 42.701, lon: 2.894, name: {en: 'Le Castillet'}},
  },
  neighborhoods: [{name: 'Saint-Jean', lat: 42.7, lon: 2.896, character: 'oldTown'}],
};
