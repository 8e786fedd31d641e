import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rochester: CityDefinition = {
  placeId: '5134086',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    timesSquareBuilding: {lat: 43.155, lon: -77.613, name: {en: 'Times Square Building'}},
  },
};
