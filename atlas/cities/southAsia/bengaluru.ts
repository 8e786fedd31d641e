import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bengaluru: CityDefinition = {
  placeId: '1277333',
  terrain: ['lake'],
  houseKits: ['southIndian', 'highRise'],
  streetLife: ['tukTuk', 'scooter'],
  landmarks: {
    vidhanaSoudha: {lat: 12.98, lon: 77.591, name: {en: 'Vidhana Soudha'}},
    palace: {
      lat: 12.999,
      lon: 77.592,
      name: {en: 'Bangalore Palace', es: 'Palacio de Bangalore', fr: 'Palais de Bangalore', de: 'Palast von Bangalore', it: 'Palazzo di Bangalore', pt: 'Palácio de Bangalore'},
    },
  },
};
