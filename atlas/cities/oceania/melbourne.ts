import type {CityDefinition} from '@veduta/atlas/listedCity';

export const melbourne: CityDefinition = {
  placeId: '2158177',
  name: {en: 'Melbourne'},
  terrain: ['river'],
  houseKits: ['australian', 'highRise'],
  streetLife: ['greenTram', 'bicycle', 'tourBoat'],
  landmarks: {
    flindersStreetStation: {
      lat: -37.818,
      lon: 144.967,
      name: {
        en: 'Flinders Street Station',
        es: 'Estación de Flinders Street',
        fr: 'Gare de Flinders Street',
        de: 'Bahnhof Flinders Street',
        it: 'Stazione di Flinders Street',
        pt: 'Estação Flinders Street',
      },
    },
    cricketGround: {lat: -37.82, lon: 144.983, name: {en: 'Melbourne Cricket Ground'}},
    artsCentre: {lat: -37.821, lon: 144.968, name: {en: 'Arts Centre Spire'}},
  },
  neighborhoods: [
    {name: 'Melbourne CBD', lat: -37.814, lon: 144.963, character: 'towers'},
    {name: 'Fitzroy', lat: -37.799, lon: 144.978, character: 'nightlife'},
    {name: 'St Kilda', lat: -37.866, lon: 144.979, character: 'waterfront'},
    {name: 'Southbank', lat: -37.824, lon: 144.963, character: 'towers'},
    {name: 'Carlton', lat: -37.8, lon: 144.967, character: 'oldTown'},
    {name: 'Docklands', lat: -37.817, lon: 144.945, character: 'waterfront'},
    {name: 'South Yarra', lat: -37.839, lon: 144.992, character: 'leafy'},
    {name: 'Richmond', lat: -37.82, lon: 145, character: 'nightlife'},
    {name: 'East Melbourne', lat: -37.813, lon: 144.985, character: 'leafy'},
    {name: 'South Melbourne', lat: -37.834, lon: 144.958, character: 'oldTown'},
    {name: 'Parkville', lat: -37.787, lon: 144.951, character: 'leafy'},
  ],
};
