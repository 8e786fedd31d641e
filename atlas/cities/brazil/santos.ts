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
};
