import type {CityDefinition} from '@veduta/atlas/listedCity';

export const arequipa: CityDefinition = {
  placeId: '3947322',
  terrain: ['river', 'hills'],
  houseKits: ['andean'],
  landmarks: {
    cathedral: {lat: -16.398, lon: -71.537, name: {en: 'Arequipa Cathedral', es: 'Catedral de Arequipa'}},
    misti: {lat: -16.294, lon: -71.409, name: {en: 'Misti'}},
  },
};
