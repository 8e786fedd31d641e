import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cleveland: CityDefinition = {
  placeId: '5150529',
  terrain: ['lake', 'river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    terminalTower: {lat: 41.498, lon: -81.694, name: {en: 'Terminal Tower'}},
    rockHall: {lat: 41.509, lon: -81.695, name: {en: 'Rock and Roll Hall of Fame'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 41.5, lon: -81.692, character: 'towers'},
    {name: 'The Flats', lat: 41.498, lon: -81.704, character: 'waterfront'},
    {name: 'Ohio City', lat: 41.484, lon: -81.711, character: 'oldTown'},
    {name: 'University Circle', lat: 41.508, lon: -81.608, character: 'leafy'},
  ],
};
