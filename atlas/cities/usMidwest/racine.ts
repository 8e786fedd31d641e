import type {CityDefinition} from '@veduta/atlas/listedCity';

export const racine: CityDefinition = {
  placeId: '5268249',
  terrain: ['lake'],
  houseKits: ['northAmerican'],
  landmarks: {
    johnsonWaxTower: {lat: 42.714, lon: -87.791, name: {en: 'Johnson Wax Research Tower'}},
    windPointLighthouse: {lat: 42.781, lon: -87.758, name: {en: 'Wind Point Lighthouse'}},
  },
};
