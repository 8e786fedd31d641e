import type {CityDefinition} from '@veduta/atlas/listedCity';

export const gyeongju: CityDefinition = {
  placeId: '1841603',
  terrain: ['hills'],
  houseKits: ['korean'],
  landmarks: {
    cheomseongdae: {lat: 35.835, lon: 129.219, name: {en: 'Cheomseongdae'}},
  },
};
