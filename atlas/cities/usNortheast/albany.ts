import type {CityDefinition} from '@veduta/atlas/listedCity';

export const albany: CityDefinition = {
  placeId: '5106834',
  terrain: ['river', 'hills'],
  houseKits: ['brownstone', 'highRise'],
  landmarks: {
    empireStatePlaza: {lat: 42.65, lon: -73.76, name: {en: 'The Egg and Empire State Plaza'}},
    stateCapitol: {lat: 42.653, lon: -73.757, name: {en: 'New York State Capitol', es: 'Capitolio de Nueva York'}},
  },
};
