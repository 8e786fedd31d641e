import type {CityDefinition} from '@veduta/atlas/listedCity';

export const canberra: CityDefinition = {
  placeId: '2172517',
  terrain: ['lake', 'hills'],
  houseKits: ['australian'],
  streetLife: ['sailboat', 'bicycle'],
  landmarks: {
    parliamentHouse: {
      lat: -35.308,
      lon: 149.124,
      name: {en: 'Parliament House', es: 'Parlamento de Australia', fr: 'Parlement d’Australie', it: 'Parlamento australiano', pt: 'Parlamento da Austrália'},
    },
    warMemorial: {lat: -35.281, lon: 149.149, name: {en: 'Australian War Memorial'}},
    blackMountainTower: {lat: -35.276, lon: 149.098, name: {en: 'Black Mountain Tower'}},
  },
  neighborhoods: [
    {name: 'Civic', lat: -35.281, lon: 149.13, character: 'towers'},
    {name: 'Braddon', lat: -35.272, lon: 149.135, character: 'nightlife'},
    {name: 'Kingston', lat: -35.314, lon: 149.145, character: 'waterfront'},
    {name: 'Yarralumla', lat: -35.304, lon: 149.1, character: 'leafy'},
  ],
};
