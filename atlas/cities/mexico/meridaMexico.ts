import type {CityDefinition} from '@veduta/atlas/listedCity';

export const meridaMexico: CityDefinition = {
  placeId: '3523349',
  terrain: [],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 20.967, lon: -89.623, name: {en: 'Mérida Cathedral', es: 'Catedral de Mérida'}},
    monumentoALaPatria: {lat: 20.99, lon: -89.617, name: {en: 'Monumento a la Patria'}},
  },
};
