import type {CityDefinition} from '@veduta/atlas/listedCity';

export const garanhuns: CityDefinition = {
  placeId: '3399058',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    flowerClock: {lat: -8.884, lon: -36.481, name: {en: 'Flower Clock', pt: 'Relógio das Flores'}},
  },
};
