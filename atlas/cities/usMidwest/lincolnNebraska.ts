import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lincolnNebraska: CityDefinition = {
  placeId: '5072006',
  terrain: [],
  houseKits: ['northAmerican'],
  landmarks: {
    stateCapitol: {lat: 40.808, lon: -96.7, name: {en: 'Nebraska State Capitol', es: 'Capitolio de Nebraska'}},
  },
};
