import type {CityDefinition} from '@veduta/atlas/listedCity';

export const yogyakarta: CityDefinition = {
  placeId: '1621177',
  terrain: ['hills'],
  houseKits: ['southeastAsian'],
  streetLife: ['scooter'],
  landmarks: {
    borobudur: {lat: -7.608, lon: 110.204, name: {en: 'Borobudur'}},
    prambanan: {lat: -7.752, lon: 110.491, name: {en: 'Prambanan'}},
  },
};
