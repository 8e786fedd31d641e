import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tuxtlaGutierrez: CityDefinition = {
  placeId: '3515001',
  terrain: ['mountains'],
  houseKits: ['latinColonial'],
  landmarks: {
    cristoDeCopoya: {lat: 16.718, lon: -93.121, name: {en: 'Cristo de Chiapas'}},
  },
};
