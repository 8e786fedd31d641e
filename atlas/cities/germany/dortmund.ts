import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dortmund: CityDefinition = {
  placeId: '2935517',
  terrain: [],
  houseKits: ['gruenderzeit'],
  landmarks: {
    westfalenstadion: {lat: 51.493, lon: 7.452, name: {en: 'Westfalenstadion'}},
  },
  neighborhoods: [
    {name: 'City', lat: 51.514, lon: 7.465, character: 'towers'},
    {name: 'Kreuzviertel', lat: 51.503, lon: 7.452, character: 'nightlife'},
    {name: 'Hörde', lat: 51.489, lon: 7.502, character: 'leafy'},
  ],
};
