import type {CityDefinition} from '@veduta/atlas/listedCity';

export const aparecida: CityDefinition = {
  placeId: '3471949',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    basilica: {lat: -22.851, lon: -45.234, name: {en: 'Basilica of Aparecida', pt: 'Basílica de Aparecida', es: 'Basílica de Aparecida'}},
  },
};
