import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cincinnati: CityDefinition = {
  placeId: '4508722',
  terrain: ['river', 'hills'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['paddleSteamer'],
  landmarks: {
    unionTerminal: {lat: 39.11, lon: -84.538, name: {en: 'Union Terminal'}},
    roeblingBridge: {lat: 39.093, lon: -84.51, name: {en: 'Roebling Suspension Bridge'}},
    musicHall: {lat: 39.109, lon: -84.519, name: {en: 'Music Hall'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 39.101, lon: -84.512, character: 'towers'},
    {name: 'Over-the-Rhine', lat: 39.113, lon: -84.516, character: 'oldTown'},
    {name: 'The Banks', lat: 39.097, lon: -84.511, character: 'waterfront'},
    {name: 'Hyde Park', lat: 39.14, lon: -84.443, character: 'leafy'},
  ],
};
