import type {CityDefinition} from '@veduta/atlas/listedCity';

export const laPaz: CityDefinition = {
  placeId: '3911925',
  terrain: ['hills'],
  houseKits: ['andean', 'highRise'],
  streetLife: ['minibus'],
  landmarks: {
    illimani: {lat: -16.634, lon: -67.791, name: {en: 'Illimani'}},
    sanFranciscoBasilica: {lat: -16.496, lon: -68.137, name: {en: 'Basilica of San Francisco', es: 'Basílica de San Francisco'}},
  },
};
