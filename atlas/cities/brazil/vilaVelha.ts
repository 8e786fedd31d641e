import type {CityDefinition} from '@veduta/atlas/listedCity';

export const vilaVelha: CityDefinition = {
  placeId: '3445026',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    penhaConvent: {lat: -20.329, lon: -40.287, name: {en: 'Penha Convent', pt: 'Convento da Penha'}},
  },
};
