import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cashel: CityDefinition = {
  placeId: '2965664',
  terrain: [],
  houseKits: ['british'],
  landmarks: {
    rockOfCashel: {lat: 52.52, lon: -7.89, name: {en: 'Rock of Cashel', es: 'Roca de Cashel', fr: 'Rocher de Cashel', it: 'Rocca di Cashel', pt: 'Rocha de Cashel'}},
  },
};
