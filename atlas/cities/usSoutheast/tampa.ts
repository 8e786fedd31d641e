import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tampa: CityDefinition = {
  placeId: '4174757',
  terrain: ['coast', 'river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    plantHall: {lat: 27.946, lon: -82.464, name: {en: 'Tampa Bay Hotel'}},
    rivergateTower: {lat: 27.947, lon: -82.461, name: {en: 'Rivergate Tower'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 27.948, lon: -82.458, character: 'towers'},
    {name: 'Ybor City', lat: 27.96, lon: -82.44, character: 'nightlife'},
    {name: 'Hyde Park', lat: 27.937, lon: -82.473, character: 'leafy'},
    {name: 'Channel District', lat: 27.947, lon: -82.446, character: 'waterfront'},
  ],
};
