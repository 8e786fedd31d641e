import type {CityDefinition} from '@veduta/atlas/listedCity';

export const yulara: CityDefinition = {
  placeId: '6355222',
  terrain: [],
  houseKits: ['australian'],
  landmarks: {
    uluru: {lat: -25.345, lon: 131.036, name: {en: 'Uluru'}},
  },
};
