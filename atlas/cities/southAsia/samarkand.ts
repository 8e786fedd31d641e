import type {CityDefinition} from '@veduta/atlas/listedCity';

export const samarkand: CityDefinition = {
  placeId: '1216265',
  terrain: ['hills'],
  houseKits: ['persian'],
  landmarks: {
    registan: {lat: 39.655, lon: 66.976, name: {en: 'Registan', es: 'Registán', pt: 'Registão'}},
    gurEAmir: {lat: 39.648, lon: 66.969, name: {en: 'Gur-e-Amir'}},
  },
};
