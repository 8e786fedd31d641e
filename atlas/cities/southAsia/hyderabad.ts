import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hyderabad: CityDefinition = {
  placeId: '1269843',
  terrain: ['lake'],
  houseKits: ['southAsian', 'highRise'],
  landmarks: {
    charminar: {lat: 17.362, lon: 78.475, name: {en: 'Charminar'}},
  },
  neighborhoods: [
    {name: 'Old City', lat: 17.361, lon: 78.474, character: 'oldTown'},
    {name: 'Banjara Hills', lat: 17.415, lon: 78.44, character: 'leafy'},
    {name: 'Jubilee Hills', lat: 17.431, lon: 78.41, character: 'leafy'},
  ],
};
