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
  neighborhoods: [
    {name: 'Indiranagar', lat: 12.974, lon: 77.641, character: 'nightlife'},
    {name: 'Koramangala', lat: 12.935, lon: 77.624, character: 'nightlife'},
    {name: 'Malleshwaram', lat: 13.003, lon: 77.57, character: 'oldTown'},
    {name: 'Jayanagar', lat: 12.929, lon: 77.583, character: 'leafy'},
    {name: 'Whitefield', lat: 12.97, lon: 77.75, character: 'towers'},
  ],
};
