import type {CityDefinition} from '@veduta/atlas/listedCity';

export const wadiMusa: CityDefinition = {
  placeId: '246008',
  terrain: ['hills'],
  houseKits: ['arabian'],
  landmarks: {
    treasury: {lat: 30.322, lon: 35.452, name: {en: 'Petra', fr: 'Pétra'}},
  },
};
