import type {CityDefinition} from '@veduta/atlas/listedCity';

export const jacksonville: CityDefinition = {
  placeId: '4160021',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    mainStreetBridge: {lat: 30.322, lon: -81.659, name: {en: 'Main Street Bridge'}},
    independentSquare: {lat: 30.326, lon: -81.659, name: {en: '1 Independent Square'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 30.328, lon: -81.659, character: 'towers'},
    {name: 'Riverside', lat: 30.311, lon: -81.687, character: 'leafy'},
    {name: 'Southbank', lat: 30.318, lon: -81.656, character: 'waterfront'},
  ],
};
