import type {CityDefinition} from '@veduta/atlas/listedCity';

export const durhamNorthCarolina: CityDefinition = {
  placeId: '4464368',
  terrain: [],
  houseKits: ['northAmerican'],
  landmarks: {
    dukeChapel: {lat: 36.002, lon: -78.94, name: {en: 'Duke Chapel'}},
  },
};
