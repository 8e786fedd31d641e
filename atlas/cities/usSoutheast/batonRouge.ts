import type {CityDefinition} from '@veduta/atlas/listedCity';

export const batonRouge: CityDefinition = {
  placeId: '4315588',
  terrain: ['river'],
  houseKits: ['northAmerican'],
  streetLife: ['paddleSteamer'],
  landmarks: {
    stateCapitol: {lat: 30.457, lon: -91.187, name: {en: 'Louisiana State Capitol', es: 'Capitolio de Luisiana', fr: 'Capitole de Louisiane'}},
    oldStateCapitol: {lat: 30.447, lon: -91.189, name: {en: 'Old State Capitol'}},
  },
};
