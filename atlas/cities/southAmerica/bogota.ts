import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bogota: CityDefinition = {
  placeId: '3688689',
  name: {en: 'Bogotá', fr: 'Bogota'},
  terrain: ['mountains'],
  houseKits: ['andean', 'highRise'],
  streetLife: ['yellowTaxi', 'bicycle', 'minibus'],
  landmarks: {
    monserrate: {lat: 4.606, lon: -74.056, name: {en: 'Monserrate'}},
    primatialCathedral: {
      lat: 4.598,
      lon: -74.075,
      name: {en: 'Primatial Cathedral', es: 'Catedral Primada', fr: 'Cathédrale primatiale', de: 'Kathedrale von Bogotá', it: 'Cattedrale primaziale', pt: 'Catedral Primaz'},
    },
    torreColpatria: {
      lat: 4.611,
      lon: -74.07,
      name: {en: 'Colpatria Tower', es: 'Torre Colpatria', fr: 'Tour Colpatria', de: 'Torre Colpatria', it: 'Torre Colpatria', pt: 'Torre Colpatria'},
    },
  },
  neighborhoods: [
    {name: 'La Candelaria', lat: 4.597, lon: -74.073, character: 'oldTown'},
    {name: 'Chapinero', lat: 4.646, lon: -74.063, character: 'nightlife'},
    {name: 'Usaquén', lat: 4.695, lon: -74.031, character: 'oldTown'},
    {name: 'Zona Rosa', lat: 4.667, lon: -74.054, character: 'nightlife'},
    {name: 'El Chicó', lat: 4.677, lon: -74.048, character: 'leafy'},
    {name: 'La Macarena', lat: 4.614, lon: -74.065, character: 'nightlife'},
    {name: 'Teusaquillo', lat: 4.627, lon: -74.074, character: 'leafy'},
    {name: 'Centro Internacional', lat: 4.615, lon: -74.071, character: 'towers'},
    {name: 'Rosales', lat: 4.656, lon: -74.051, character: 'leafy'},
    {name: 'Ciudad Salitre', lat: 4.652, lon: -74.107, character: 'towers'},
  ],
};
