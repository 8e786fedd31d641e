import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sanSalvador: CityDefinition = {
  placeId: '3583361',
  terrain: ['mountains'],
  houseKits: ['latinColonial'],
  landmarks: {
    saviorOfTheWorld: {lat: 13.701, lon: -89.224, name: {en: 'Savior of the World Monument', es: 'Monumento al Divino Salvador del Mundo'}},
  },
};
