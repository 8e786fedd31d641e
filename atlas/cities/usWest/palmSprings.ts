import type {CityDefinition} from '@veduta/atlas/listedCity';

export const palmSprings: CityDefinition = {
  placeId: '5380668',
  terrain: ['mountains'],
  houseKits: ['southwestern'],
  landmarks: {
    tramwayGasStation: {lat: 33.858, lon: -116.558, name: {en: 'Tramway Gas Station'}},
    aerialTramway: {lat: 33.813, lon: -116.639, name: {en: 'Palm Springs Aerial Tramway'}},
  },
};
