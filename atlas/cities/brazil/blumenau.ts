import type {CityDefinition} from '@veduta/atlas/listedCity';

export const blumenau: CityDefinition = {
  placeId: '3469968',
  terrain: ['river', 'hills'],
  houseKits: ['alpine', 'highRise'],
  landmarks: {
    castelinho: {lat: -26.918, lon: -49.065, name: {en: 'Castelinho da XV'}},
  },
};
