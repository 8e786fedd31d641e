import type {CityDefinition} from '@veduta/atlas/listedCity';

export const waterford: CityDefinition = {
  placeId: '2960992',
  terrain: ['river'],
  houseKits: ['british'],
  landmarks: {
    reginaldsTower: {lat: 52.26, lon: -7.105, name: {en: 'Reginald’s Tower'}},
  },
};
