import type {ListedCity} from '@veduta/atlas/listedCity';

export const melbourne: ListedCity = {
  id: 'melbourne',
  placeId: '2158177',
  name: {en: 'Melbourne'},
  country: 'AU',
  terrain: {coast: false, river: true, lake: false, relief: 'flat'},
  houseKits: ['australian', 'highRise'],
  streetLife: ['greenTram', 'bicycle', 'tourBoat'],
  landmarks: [
    {
      id: 'melbourne/flindersStreetStation',
      name: {
        en: 'Flinders Street Station',
        es: 'Estación de Flinders Street',
        fr: 'Gare de Flinders Street',
        de: 'Bahnhof Flinders Street',
        it: 'Stazione di Flinders Street',
        pt: 'Estação Flinders Street',
      },
    },
    {id: 'melbourne/cricketGround', name: {en: 'Melbourne Cricket Ground'}},
    {id: 'melbourne/artsCentre', name: {en: 'Arts Centre Spire'}},
  ],
  neighborhoods: [
    {name: 'Melbourne CBD', lat: -37.814, lon: 144.963, character: 'towers'},
    {name: 'Fitzroy', lat: -37.799, lon: 144.978, character: 'nightlife'},
    {name: 'St Kilda', lat: -37.866, lon: 144.979, character: 'waterfront'},
    {name: 'Southbank', lat: -37.824, lon: 144.963, character: 'towers'},
    {name: 'Carlton', lat: -37.8, lon: 144.967, character: 'oldTown'},
    {name: 'Docklands', lat: -37.817, lon: 144.945, character: 'waterfront'},
    {name: 'South Yarra', lat: -37.839, lon: 144.992, character: 'leafy'},
    {name: 'Richmond', lat: -37.82, lon: 145.0, character: 'nightlife'},
    {name: 'East Melbourne', lat: -37.813, lon: 144.985, character: 'leafy'},
    {name: 'South Melbourne', lat: -37.834, lon: 144.958, character: 'oldTown'},
    {name: 'Parkville', lat: -37.787, lon: 144.951, character: 'leafy'},
  ],
};
