import type {CityDefinition} from '@veduta/atlas/listedCity';

export const asheville: CityDefinition = {
  placeId: '4453066',
  terrain: ['mountains'],
  houseKits: ['northAmerican'],
  landmarks: {
    biltmoreHouse: {lat: 35.54, lon: -82.553, name: {en: 'Biltmore House'}},
  },
};
