import type {CityDefinition} from '@veduta/atlas/listedCity';

export const potsdam: CityDefinition = {
  placeId: '2852458',
  terrain: ['river', 'lake'],
  houseKits: ['gruenderzeit'],
  streetLife: ['greenTram', 'tourBoat'],
  landmarks: {
    sanssouci: {lat: 52.404, lon: 13.038, name: {en: 'Sanssouci'}},
  },
  neighborhoods: [
    {name: 'Innenstadt', lat: 52.4, lon: 13.057, character: 'oldTown'},
    {name: 'Brandenburger Vorstadt', lat: 52.396, lon: 13.03, character: 'leafy'},
    {name: 'Berliner Vorstadt', lat: 52.409, lon: 13.077, character: 'waterfront'},
  ],
};
