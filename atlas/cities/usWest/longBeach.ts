import type {CityDefinition} from '@veduta/atlas/listedCity';

export const longBeach: CityDefinition = {
  placeId: '5367929',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['southwestern', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    queenMary: {lat: 33.753, lon: -118.19, name: {en: 'Queen Mary'}},
    villaRiviera: {lat: 33.766, lon: -118.183, name: {en: 'Villa Riviera'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 33.77, lon: -118.192, character: 'towers'},
    {name: 'Belmont Shore', lat: 33.758, lon: -118.136, character: 'waterfront'},
    {name: 'Naples', lat: 33.755, lon: -118.121, character: 'waterfront'},
    {name: 'Bixby Knolls', lat: 33.836, lon: -118.183, character: 'leafy'},
  ],
};
