import type {CityDefinition} from '@veduta/atlas/listedCity';

export const helsinki: CityDefinition = {
  placeId: '658225',
  terrain: ['coast'],
  houseKits: ['gruenderzeit', 'nordic'],
  streetLife: ['greenTram', 'ferry'],
  landmarks: {
    cathedral: {
      lat: 60.17,
      lon: 24.952,
      name: {en: 'Helsinki Cathedral', es: 'Catedral de Helsinki', fr: 'Cathédrale d’Helsinki', de: 'Dom von Helsinki', it: 'Cattedrale di Helsinki', pt: 'Catedral de Helsinque'},
    },
  },
  neighborhoods: [
    {name: 'Kruununhaka', lat: 60.172, lon: 24.956, character: 'oldTown'},
    {name: 'Kallio', lat: 60.184, lon: 24.95, character: 'nightlife'},
    {name: 'Katajanokka', lat: 60.167, lon: 24.969, character: 'waterfront'},
    {name: 'Töölö', lat: 60.18, lon: 24.922, character: 'leafy'},
    {name: 'Kalasatama', lat: 60.187, lon: 24.978, character: 'towers'},
  ],
};
