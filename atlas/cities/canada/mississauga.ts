import type {CityDefinition} from '@veduta/atlas/listedCity';

export const mississauga: CityDefinition = {
  placeId: '6075357',
  terrain: ['lake'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    absoluteWorld: {lat: 43.595, lon: -79.634, name: {en: 'Absolute World'}},
  },
};
