import type {CityDefinition} from '@veduta/atlas/listedCity';

export const nara: CityDefinition = {
  placeId: '1855612',
  terrain: ['hills'],
  houseKits: ['japanese'],
  landmarks: {
    todaiji: {lat: 34.689, lon: 135.84, name: {en: 'Tōdai-ji'}},
  },
};
