import type {CityDefinition} from '@veduta/atlas/listedCity';

export const modesto: CityDefinition = {
  placeId: '5373900',
  terrain: [],
  houseKits: ['southwestern'],
  landmarks: {
    arch: {lat: 37.638, lon: -121.002, name: {en: 'Modesto Arch'}},
  },
};
