import type {CityDefinition} from '@veduta/atlas/listedCity';

export const virginiaBeach: CityDefinition = {
  placeId: '4791259',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['northAmerican'],
  landmarks: {
    capeHenryLighthouses: {lat: 36.926, lon: -76.007, name: {en: 'Cape Henry Lighthouses'}},
  },
};
