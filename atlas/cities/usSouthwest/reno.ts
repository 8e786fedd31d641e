import type {CityDefinition} from '@veduta/atlas/listedCity';

export const reno: CityDefinition = {
  placeId: '5511077',
  terrain: ['river', 'mountains'],
  houseKits: ['southwestern', 'highRise'],
  landmarks: {
    arch: {lat: 39.528, lon: -119.814, name: {en: 'Reno Arch'}},
  },
};
