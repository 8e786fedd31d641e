import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hollywoodFlorida: CityDefinition = {
  placeId: '4158928',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    guitarHotel: {lat: 26.051, lon: -80.211, name: {en: 'Guitar Hotel'}},
  },
};
