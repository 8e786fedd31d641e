import type {CityDefinition} from '@veduta/atlas/listedCity';

export const santos: CityDefinition = {
  placeId: '3449433',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['ferry'],
  landmarks: {
    coffeeExchange: {lat: -23.932, lon: -46.33, name: {en: 'Coffee Exchange', pt: 'Bolsa do Café', es: 'Bolsa del Café'}},
  },
  neighborhoods: [
    {name: 'Gonzaga', lat: -23.966, lon: -46.333, character: 'waterfront'},
    {name: 'Centro', lat: -23.934, lon: -46.327, character: 'oldTown'},
    {name: 'Ponta da Praia', lat: -23.985, lon: -46.302, character: 'waterfront'},
    {name: 'Boqueirão', lat: -23.967, lon: -46.322, character: 'towers'},
  ],
};
