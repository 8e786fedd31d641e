import type {CityDefinition} from '@veduta/atlas/listedCity';

export const mississauga: CityDefinition = {
  placeId: '6075357',
  terrain: ['lake'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    absoluteWorld: {lat: 43.595, lon: -79.634, name: {en: 'Absolute World'}},
  },
  neighborhoods: [
    {name: 'City Centre', lat: 43.591, lon: -79.643, character: 'towers'},
    {name: 'Port Credit', lat: 43.552, lon: -79.586, character: 'waterfront'},
    {name: 'Streetsville', lat: 43.582, lon: -79.713, character: 'oldTown'},
    {name: 'Lorne Park', lat: 43.533, lon: -79.619, character: 'leafy'},
  ],
};
