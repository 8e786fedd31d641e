import type {CityDefinition} from '@veduta/atlas/listedCity';

export const zacatecas: CityDefinition = {
  placeId: '3979844',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 22.776, lon: -102.572, name: {en: 'Zacatecas Cathedral', es: 'Catedral de Zacatecas'}},
  },
};
