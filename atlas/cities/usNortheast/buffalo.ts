import type {CityDefinition} from '@veduta/atlas/listedCity';

export const buffalo: CityDefinition = {
  placeId: '5110629',
  terrain: ['lake'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    cityHall: {lat: 42.887, lon: -78.879, name: {en: 'Buffalo City Hall', es: 'Ayuntamiento de Búfalo'}},
    electricTower: {lat: 42.889, lon: -78.872, name: {en: 'Electric Tower'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 42.886, lon: -78.876, character: 'towers'},
    {name: 'Canalside', lat: 42.877, lon: -78.879, character: 'waterfront'},
    {name: 'Allentown', lat: 42.9, lon: -78.877, character: 'nightlife'},
    {name: 'Elmwood Village', lat: 42.918, lon: -78.877, character: 'leafy'},
  ],
};
