import type {CityDefinition} from '@veduta/atlas/listedCity';

export const vitoriaDaConquista: CityDefinition = {
  placeId: '3444914',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    crucifiedChrist: {lat: -14.835, lon: -40.834, name: {en: 'Cristo de Mário Cravo'}},
  },
};
