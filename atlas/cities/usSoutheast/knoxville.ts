import type {CityDefinition} from '@veduta/atlas/listedCity';

export const knoxville: CityDefinition = {
  placeId: '4634946',
  terrain: ['river', 'hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    sunsphere: {lat: 35.962, lon: -83.923, name: {en: 'Sunsphere'}},
  },
};
