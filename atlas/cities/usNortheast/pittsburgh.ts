import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pittsburgh: CityDefinition = {
  placeId: '5206379',
  name: {en: 'Pittsburgh'},
  terrain: ['river', 'hills'],
  houseKits: ['brownstone', 'highRise'],
  landmarks: {
    ppgPlace: {lat: 40.44, lon: -80.003, name: {en: 'PPG Place'}},
    cathedralOfLearning: {lat: 40.444, lon: -79.953, name: {en: 'Cathedral of Learning'}},
    clementeBridge: {lat: 40.446, lon: -80.003, name: {en: 'Roberto Clemente Bridge'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 40.441, lon: -79.998, character: 'towers'},
    {name: 'Strip District', lat: 40.452, lon: -79.982, character: 'waterfront'},
    {name: 'South Side Flats', lat: 40.428, lon: -79.977, character: 'nightlife'},
    {name: 'Shadyside', lat: 40.454, lon: -79.934, character: 'leafy'},
    {name: 'Squirrel Hill', lat: 40.438, lon: -79.923, character: 'leafy'},
  ],
};
