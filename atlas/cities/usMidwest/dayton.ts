import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dayton: CityDefinition = {
  placeId: '4509884',
  terrain: ['river'],
  houseKits: ['northAmerican'],
  landmarks: {
    wrightFlyer: {lat: 39.757, lon: -84.206, name: {en: 'Wright Flyer Sculpture'}},
    deedsCarillon: {lat: 39.729, lon: -84.199, name: {en: 'Deeds Carillon'}},
  },
};
