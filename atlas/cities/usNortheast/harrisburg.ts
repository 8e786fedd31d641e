import type {CityDefinition} from '@veduta/atlas/listedCity';

export const harrisburg: CityDefinition = {
  placeId: '5192726',
  terrain: ['river', 'hills'],
  houseKits: ['brownstone'],
  landmarks: {
    stateCapitol: {lat: 40.264, lon: -76.884, name: {en: 'Pennsylvania State Capitol', es: 'Capitolio de Pensilvania'}},
  },
};
