import type {CityDefinition} from '@veduta/atlas/listedCity';

export const london: CityDefinition = {
  placeId: '2643743',
  name: {en: 'London', es: 'Londres', fr: 'Londres', it: 'Londra', pt: 'Londres'},
  terrain: ['river'],
  houseKits: ['british'],
  streetLife: ['doubleDeckerBus', 'blackTaxi', 'tourBoat'],
  landmarks: {
    bigBen: {lat: 51.501, lon: -0.125, name: {en: 'Big Ben'}},
    towerBridge: {lat: 51.506, lon: -0.075, name: {en: 'Tower Bridge', es: 'Puente de la Torre'}},
    londonEye: {lat: 51.503, lon: -0.12, name: {en: 'London Eye'}},
  },
  neighborhoods: [
    {name: 'Westminster', lat: 51.499, lon: -0.133, character: 'oldTown'},
    {name: 'Soho', lat: 51.513, lon: -0.134, character: 'nightlife'},
    {name: 'City of London', lat: 51.514, lon: -0.088, character: 'towers'},
    {name: 'Canary Wharf', lat: 51.505, lon: -0.02, character: 'towers'},
    {name: 'South Bank', lat: 51.506, lon: -0.114, character: 'waterfront'},
    {name: 'Shoreditch', lat: 51.526, lon: -0.079, character: 'nightlife'},
    {name: 'Camden Town', lat: 51.539, lon: -0.143, character: 'nightlife'},
    {name: 'Notting Hill', lat: 51.513, lon: -0.203, character: 'leafy'},
    {name: 'Kensington', lat: 51.5, lon: -0.192, character: 'leafy'},
    {name: 'Chelsea', lat: 51.487, lon: -0.169, character: 'leafy'},
    {name: 'Hampstead', lat: 51.556, lon: -0.178, character: 'leafy'},
    {name: 'Islington', lat: 51.538, lon: -0.103, character: 'oldTown'},
    {name: 'Greenwich', lat: 51.481, lon: -0.009, character: 'waterfront'},
    {name: 'Brixton', lat: 51.462, lon: -0.115, character: 'nightlife'},
    {name: 'Battersea', lat: 51.476, lon: -0.155, character: 'waterfront'},
  ],
};
