import type {CityDefinition} from '@veduta/atlas/listedCity';

export const guanajuato: CityDefinition = {
  placeId: '4005270',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    basilica: {lat: 21.016, lon: -101.253, name: {en: 'Basilica of Guanajuato', es: 'Basílica de Guanajuato'}},
    university: {lat: 21.017, lon: -101.253, name: {en: 'University of Guanajuato', es: 'Universidad de Guanajuato'}},
  },
};
