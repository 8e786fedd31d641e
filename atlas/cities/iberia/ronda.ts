import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ronda: CityDefinition = {
  placeId: '2511730',
  terrain: ['river', 'hills'],
  houseKits: ['whitewashed'],
  landmarks: {
    puenteNuevo: {lat: 36.741, lon: -5.166, name: {en: 'Puente Nuevo'}},
  },
};
