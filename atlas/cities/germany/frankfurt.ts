import type {CityDefinition} from '@veduta/atlas/listedCity';

export const frankfurt: CityDefinition = {
  placeId: '2925533',
  terrain: ['river'],
  houseKits: ['gruenderzeit', 'highRise'],
  streetLife: ['greenTram', 'tourBoat'],
  landmarks: {
    roemer: {lat: 50.11, lon: 8.682, name: {en: 'Römer'}},
    messeturm: {lat: 50.112, lon: 8.653, name: {en: 'Messeturm'}},
    commerzbankTower: {lat: 50.111, lon: 8.674, name: {en: 'Commerzbank Tower'}},
  },
  neighborhoods: [
    {name: 'Bankenviertel', lat: 50.112, lon: 8.672, character: 'towers'},
    {name: 'Altstadt', lat: 50.111, lon: 8.683, character: 'oldTown'},
    {name: 'Sachsenhausen', lat: 50.103, lon: 8.688, character: 'nightlife'},
    {name: 'Westend', lat: 50.122, lon: 8.664, character: 'leafy'},
    {name: 'Bornheim', lat: 50.129, lon: 8.711, character: 'nightlife'},
    {name: 'Westhafen', lat: 50.1, lon: 8.66, character: 'waterfront'},
  ],
};
