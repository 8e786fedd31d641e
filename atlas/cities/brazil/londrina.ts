import type {CityDefinition} from '@veduta/atlas/listedCity';

export const londrina: CityDefinition = {
  placeId: '3458449',
  terrain: ['lake'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    cathedral: {lat: -23.312, lon: -51.16, name: {en: 'Londrina Cathedral', pt: 'Catedral de Londrina', es: 'Catedral de Londrina'}},
  },
};
