import type {CityDefinition} from '@veduta/atlas/listedCity';

export const madison: CityDefinition = {
  placeId: '5261457',
  terrain: ['lake'],
  houseKits: ['northAmerican'],
  streetLife: ['bicycle', 'sailboat'],
  landmarks: {
    stateCapitol: {
      lat: 43.075,
      lon: -89.384,
      name: {en: 'Wisconsin State Capitol', es: 'Capitolio de Wisconsin', fr: 'Capitole du Wisconsin', it: 'Campidoglio del Wisconsin', pt: 'Capitólio de Wisconsin'},
    },
  },
  neighborhoods: [
    {name: 'Downtown', lat: 43.074, lon: -89.385, character: 'nightlife'},
    {name: 'Marquette', lat: 43.083, lon: -89.362, character: 'waterfront'},
    {name: 'Vilas', lat: 43.063, lon: -89.415, character: 'leafy'},
  ],
};
