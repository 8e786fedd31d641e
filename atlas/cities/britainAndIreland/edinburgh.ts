import type {CityDefinition} from '@veduta/atlas/listedCity';

export const edinburgh: CityDefinition = {
  placeId: '2650225',
  name: {en: 'Edinburgh', es: 'Edimburgo', fr: 'Édimbourg', it: 'Edimburgo', pt: 'Edimburgo'},
  terrain: ['hills'],
  houseKits: ['scottish'],
  streetLife: ['doubleDeckerBus', 'blackTaxi'],
  landmarks: {
    edinburghCastle: {
      lat: 55.949,
      lon: -3.201,
      name: {en: 'Edinburgh Castle', es: 'Castillo de Edimburgo', fr: 'Château d’Édimbourg', it: 'Castello di Edimburgo', pt: 'Castelo de Edimburgo'},
    },
    scottMonument: {lat: 55.952, lon: -3.193, name: {en: 'Scott Monument', es: 'Monumento a Scott', it: 'Monumento a Scott', pt: 'Monumento a Scott'}},
    caltonHill: {lat: 55.955, lon: -3.183, name: {en: 'Calton Hill'}},
  },
  neighborhoods: [
    {name: 'Old Town', lat: 55.949, lon: -3.19, character: 'oldTown'},
    {name: 'New Town', lat: 55.956, lon: -3.199, character: 'oldTown'},
    {name: 'Stockbridge', lat: 55.959, lon: -3.21, character: 'leafy'},
    {name: 'Dean Village', lat: 55.952, lon: -3.218, character: 'waterfront'},
    {name: 'Leith', lat: 55.975, lon: -3.17, character: 'waterfront'},
    {name: 'Tollcross', lat: 55.943, lon: -3.204, character: 'nightlife'},
    {name: 'Marchmont', lat: 55.937, lon: -3.194, character: 'leafy'},
    {name: 'Morningside', lat: 55.927, lon: -3.21, character: 'leafy'},
    {name: 'Newington', lat: 55.937, lon: -3.177, character: 'leafy'},
    {name: 'Portobello', lat: 55.953, lon: -3.114, character: 'waterfront'},
    {name: 'Newhaven', lat: 55.98, lon: -3.195, character: 'waterfront'},
  ],
};
