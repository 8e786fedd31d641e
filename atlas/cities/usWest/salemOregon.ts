import type {CityDefinition} from '@veduta/atlas/listedCity';

export const salemOregon: CityDefinition = {
  placeId: '5750162',
  terrain: ['river', 'hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    stateCapitol: {lat: 44.938, lon: -123.03, name: {en: 'Oregon State Capitol', es: 'Capitolio de Oregón'}},
  },
};
