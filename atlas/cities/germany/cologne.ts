import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cologne: CityDefinition = {
  placeId: '2886242',
  name: {en: 'Cologne', es: 'Colonia', de: 'Köln', it: 'Colonia', pt: 'Colônia'},
  terrain: ['river'],
  houseKits: ['centralEuropean'],
  streetLife: ['redTram', 'tourBoat', 'bicycle'],
  landmarks: {
    cathedral: {
      lat: 50.941,
      lon: 6.958,
      name: {en: 'Cologne Cathedral', es: 'Catedral de Colonia', fr: 'Cathédrale de Cologne', de: 'Kölner Dom', it: 'Duomo di Colonia', pt: 'Catedral de Colônia'},
    },
    hohenzollernBridge: {
      lat: 50.941,
      lon: 6.966,
      name: {en: 'Hohenzollern Bridge', es: 'Puente Hohenzollern', fr: 'Pont Hohenzollern', de: 'Hohenzollernbrücke', it: 'Ponte Hohenzollern', pt: 'Ponte Hohenzollern'},
    },
    craneHouses: {lat: 50.928, lon: 6.965, name: {en: 'Crane Houses', es: 'Kranhäuser', fr: 'Kranhäuser', de: 'Kranhäuser', it: 'Kranhäuser', pt: 'Kranhäuser'}},
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 50.938, lon: 6.96, character: 'oldTown'},
    {name: 'Belgisches Viertel', lat: 50.939, lon: 6.935, character: 'nightlife'},
    {name: 'Ehrenfeld', lat: 50.951, lon: 6.917, character: 'nightlife'},
    {name: 'Südstadt', lat: 50.92, lon: 6.959, character: 'oldTown'},
    {name: 'Rheinauhafen', lat: 50.927, lon: 6.966, character: 'waterfront'},
    {name: 'Deutz', lat: 50.936, lon: 6.976, character: 'waterfront'},
    {name: 'Nippes', lat: 50.965, lon: 6.953, character: 'leafy'},
    {name: 'Lindenthal', lat: 50.928, lon: 6.909, character: 'leafy'},
    {name: 'Sülz', lat: 50.918, lon: 6.924, character: 'leafy'},
    {name: 'Mediapark', lat: 50.948, lon: 6.944, character: 'towers'},
    {name: 'Mülheim', lat: 50.963, lon: 7.005, character: 'waterfront'},
    {name: 'Rodenkirchen', lat: 50.893, lon: 6.994, character: 'waterfront'},
  ],
};
