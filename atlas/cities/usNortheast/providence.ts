import type {CityDefinition} from '@veduta/atlas/listedCity';

export const providence: CityDefinition = {
  placeId: '5224151',
  terrain: ['coast', 'river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    stateHouse: {lat: 41.831, lon: -71.415, name: {en: 'Rhode Island State House'}},
    supermanBuilding: {lat: 41.825, lon: -71.411, name: {en: 'Superman Building'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 41.823, lon: -71.413, character: 'towers'},
    {name: 'College Hill', lat: 41.828, lon: -71.403, character: 'oldTown'},
    {name: 'Federal Hill', lat: 41.821, lon: -71.428, character: 'nightlife'},
    {name: 'Fox Point', lat: 41.818, lon: -71.397, character: 'waterfront'},
  ],
};
