import type {CityDefinition} from '@veduta/atlas/listedCity';

export const caruaru: CityDefinition = {
  placeId: '3402655',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    luizGonzagaStatue: {lat: -8.28, lon: -35.966, name: {en: 'Luiz Gonzaga Statue', pt: 'Estátua de Luiz Gonzaga'}},
  },
};
