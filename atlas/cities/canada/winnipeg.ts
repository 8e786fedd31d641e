import type {CityDefinition} from '@veduta/atlas/listedCity';

export const winnipeg: CityDefinition = {
  placeId: '6183235',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    humanRightsMuseum: {lat: 49.891, lon: -97.131, name: {en: 'Canadian Museum for Human Rights', fr: 'Musée canadien pour les droits de la personne'}},
    legislativeBuilding: {lat: 49.884, lon: -97.147, name: {en: 'Manitoba Legislative Building', fr: 'Palais législatif du Manitoba'}},
    esplanadeRiel: {lat: 49.891, lon: -97.127, name: {en: 'Esplanade Riel'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 49.893, lon: -97.143, character: 'towers'},
    {name: 'Exchange District', lat: 49.899, lon: -97.14, character: 'oldTown'},
    {name: 'The Forks', lat: 49.887, lon: -97.131, character: 'waterfront'},
    {name: 'Osborne Village', lat: 49.878, lon: -97.145, character: 'nightlife'},
  ],
};
