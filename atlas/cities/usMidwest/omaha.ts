import type {CityDefinition} from '@veduta/atlas/listedCity';

export const omaha: CityDefinition = {
  placeId: '5074472',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    desertDome: {lat: 41.226, lon: -95.928, name: {en: 'Desert Dome'}},
    saintCeciliaCathedral: {lat: 41.266, lon: -95.972, name: {en: 'St. Cecilia Cathedral'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 41.259, lon: -95.938, character: 'towers'},
    {name: 'Old Market', lat: 41.255, lon: -95.931, character: 'oldTown'},
    {name: 'Dundee', lat: 41.265, lon: -95.99, character: 'leafy'},
  ],
};
