import type {CityDefinition} from '@veduta/atlas/listedCity';

export const virginiaBeach: CityDefinition = {
  placeId: '4791259',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['northAmerican'],
  landmarks: {
    capeHenryLighthouses: {lat: 36.926, lon: -76.007, name: {en: 'Cape Henry Lighthouses'}},
  },
  neighborhoods: [
    {name: 'Oceanfront', lat: 36.853, lon: -75.977, character: 'waterfront'},
    {name: 'Town Center', lat: 36.843, lon: -76.134, character: 'towers'},
    {name: 'Sandbridge', lat: 36.745, lon: -75.944, character: 'waterfront'},
  ],
};
