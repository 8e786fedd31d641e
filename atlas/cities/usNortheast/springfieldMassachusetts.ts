import type {CityDefinition} from '@veduta/atlas/listedCity';

export const springfieldMassachusetts: CityDefinition = {
  placeId: '4951788',
  terrain: ['river', 'hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    basketballHallOfFame: {lat: 42.094, lon: -72.585, name: {en: 'Basketball Hall of Fame'}},
    municipalGroup: {lat: 42.101, lon: -72.59, name: {en: 'Springfield Municipal Group'}},
  },
};
