import type {CityDefinition} from '@veduta/atlas/listedCity';

export const columbus: CityDefinition = {
  placeId: '4509177',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    ohioStadium: {lat: 40.002, lon: -83.02, name: {en: 'Ohio Stadium'}},
    leVequeTower: {lat: 39.962, lon: -83.002, name: {en: 'LeVeque Tower'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 39.962, lon: -83.0, character: 'towers'},
    {name: 'Short North', lat: 39.979, lon: -83.004, character: 'nightlife'},
    {name: 'German Village', lat: 39.947, lon: -82.993, character: 'oldTown'},
    {name: 'University District', lat: 39.999, lon: -83.008, character: 'nightlife'},
    {name: 'Clintonville', lat: 40.04, lon: -83.018, character: 'leafy'},
  ],
};
