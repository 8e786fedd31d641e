import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cuernavaca: CityDefinition = {
  placeId: '3529947',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    palaceOfCortes: {lat: 18.921, lon: -99.233, name: {en: 'Palace of Cortés', es: 'Palacio de Cortés'}},
  },
};
