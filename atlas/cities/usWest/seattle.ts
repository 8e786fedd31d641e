import type {CityDefinition} from '@veduta/atlas/listedCity';

export const seattle: CityDefinition = {
  placeId: '5809844',
  name: {en: 'Seattle'},
  terrain: ['coast', 'hills'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['ferry', 'sailboat', 'bicycle'],
  landmarks: {
    spaceNeedle: {lat: 47.62, lon: -122.349, name: {en: 'Space Needle'}},
    pikePlaceMarket: {
      lat: 47.609,
      lon: -122.342,
      name: {en: 'Pike Place Market', es: 'Mercado de Pike Place', fr: 'Marché de Pike Place', it: 'Mercato di Pike Place', pt: 'Mercado de Pike Place'},
    },
    mountRainier: {lat: 46.853, lon: -121.76, name: {en: 'Mount Rainier', es: 'Monte Rainier', fr: 'Mont Rainier', it: 'Monte Rainier', pt: 'Monte Rainier'}},
  },
  neighborhoods: [
    {name: 'Capitol Hill', lat: 47.622, lon: -122.32, character: 'nightlife'},
    {name: 'Downtown', lat: 47.607, lon: -122.335, character: 'towers'},
    {name: 'Pioneer Square', lat: 47.601, lon: -122.333, character: 'oldTown'},
    {name: 'Ballard', lat: 47.669, lon: -122.385, character: 'waterfront'},
    {name: 'Fremont', lat: 47.651, lon: -122.35, character: 'nightlife'},
    {name: 'Queen Anne', lat: 47.637, lon: -122.357, character: 'leafy'},
    {name: 'Belltown', lat: 47.615, lon: -122.347, character: 'nightlife'},
    {name: 'South Lake Union', lat: 47.624, lon: -122.337, character: 'towers'},
    {name: 'University District', lat: 47.661, lon: -122.313, character: 'leafy'},
    {name: 'Green Lake', lat: 47.68, lon: -122.327, character: 'leafy'},
    {name: 'Alki', lat: 47.578, lon: -122.41, character: 'waterfront'},
    {name: 'Georgetown', lat: 47.548, lon: -122.321, character: 'oldTown'},
  ],
};
