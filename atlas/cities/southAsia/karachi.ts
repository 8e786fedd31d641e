import type {CityDefinition} from '@veduta/atlas/listedCity';

export const karachi: CityDefinition = {
  placeId: '1174872',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['southAsian', 'highRise'],
  streetLife: ['tukTuk', 'minibus'],
  landmarks: {
    mazarEQuaid: {lat: 24.875, lon: 67.041, name: {en: 'Mazar-e-Quaid'}},
  },
};
