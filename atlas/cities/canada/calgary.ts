import type {CityDefinition} from '@veduta/atlas/listedCity';

export const calgary: CityDefinition = {
  placeId: '5913490',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    calgaryTower: {lat: 51.044, lon: -114.063, name: {en: 'Calgary Tower', fr: 'Tour de Calgary'}},
    peaceBridge: {lat: 51.054, lon: -114.079, name: {en: 'Peace Bridge', fr: 'Pont de la Paix'}},
    theBow: {lat: 51.048, lon: -114.062, name: {en: 'The Bow'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 51.047, lon: -114.068, character: 'towers'},
    {name: 'Beltline', lat: 51.039, lon: -114.075, character: 'nightlife'},
    {name: 'Inglewood', lat: 51.039, lon: -114.03, character: 'oldTown'},
    {name: 'Mount Royal', lat: 51.031, lon: -114.085, character: 'leafy'},
  ],
};
