import type {CityDefinition} from '@veduta/atlas/listedCity';

export const mobile: CityDefinition = {
  placeId: '4076598',
  terrain: ['coast', 'river'],
  houseKits: ['northAmerican'],
  landmarks: {
    ussAlabama: {lat: 30.682, lon: -88.014, name: {en: 'USS Alabama'}},
    battleHouseTower: {lat: 30.693, lon: -88.04, name: {en: 'RSA Battle House Tower'}},
  },
};
