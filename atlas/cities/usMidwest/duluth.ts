import type {CityDefinition} from '@veduta/atlas/listedCity';

export const duluth: CityDefinition = {
  placeId: '5024719',
  terrain: ['lake', 'hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    aerialLiftBridge: {lat: 46.779, lon: -92.093, name: {en: 'Aerial Lift Bridge'}},
  },
};
