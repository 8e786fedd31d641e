import type {CityDefinition} from '@veduta/atlas/listedCity';

export const chicago: CityDefinition = {
  placeId: '4887398',
  name: {en: 'Chicago'},
  terrain: ['river', 'lake'],
  houseKits: ['brownstone', 'highRise'],
  streetLife: ['tourBoat', 'yellowTaxi', 'sailboat'],
  landmarks: {
    willisTower: {lat: 41.879, lon: -87.636, name: {en: 'Willis Tower', es: 'Torre Willis'}},
    cloudGate: {lat: 41.883, lon: -87.623, name: {en: 'Cloud Gate'}},
    marinaCity: {lat: 41.888, lon: -87.629, name: {en: 'Marina City'}},
    hancockCenter: {lat: 41.899, lon: -87.623, name: {en: 'John Hancock Center'}},
    wrigleyBuilding: {lat: 41.89, lon: -87.625, name: {en: 'Wrigley Building'}},
    waterTower: {lat: 41.897, lon: -87.624, name: {en: 'Chicago Water Tower'}},
    wrigleyField: {lat: 41.948, lon: -87.656, name: {en: 'Wrigley Field'}},
  },
  neighborhoods: [
    {name: 'The Loop', lat: 41.882, lon: -87.629, character: 'towers'},
    {name: 'River North', lat: 41.892, lon: -87.634, character: 'nightlife'},
    {name: 'Streeterville', lat: 41.893, lon: -87.62, character: 'towers'},
    {name: 'Gold Coast', lat: 41.905, lon: -87.627, character: 'waterfront'},
    {name: 'Old Town', lat: 41.911, lon: -87.638, character: 'oldTown'},
    {name: 'Lincoln Park', lat: 41.922, lon: -87.648, character: 'leafy'},
    {name: 'Lakeview', lat: 41.944, lon: -87.654, character: 'nightlife'},
    {name: 'Wicker Park', lat: 41.909, lon: -87.677, character: 'nightlife'},
    {name: 'Logan Square', lat: 41.928, lon: -87.707, character: 'leafy'},
    {name: 'West Loop', lat: 41.883, lon: -87.65, character: 'nightlife'},
    {name: 'South Loop', lat: 41.866, lon: -87.626, character: 'towers'},
    {name: 'Pilsen', lat: 41.856, lon: -87.66, character: 'oldTown'},
    {name: 'Hyde Park', lat: 41.794, lon: -87.592, character: 'leafy'},
    {name: 'Rogers Park', lat: 42.009, lon: -87.668, character: 'waterfront'},
  ],
};
