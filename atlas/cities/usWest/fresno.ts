import type {CityDefinition} from '@veduta/atlas/listedCity';

export const fresno: CityDefinition = {
  placeId: '5350937',
  terrain: [],
  houseKits: ['southwestern'],
  landmarks: {
    waterTower: {lat: 36.739, lon: -119.787, name: {en: 'Old Fresno Water Tower'}},
  },
};
