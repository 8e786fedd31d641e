import type {CityDefinition} from '@veduta/atlas/listedCity';

export const toledoOhio: CityDefinition = {
  placeId: '5174035',
  terrain: ['river', 'lake'],
  houseKits: ['northAmerican'],
  landmarks: {
    glassCitySkyway: {lat: 41.66, lon: -83.512, name: {en: 'Veterans’ Glass City Skyway'}},
  },
};
