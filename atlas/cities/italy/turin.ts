import type {CityDefinition} from '@veduta/atlas/listedCity';

export const turin: CityDefinition = {
  placeId: '3165524',
  terrain: ['river', 'mountains'],
  houseKits: ['ensanche'],
  streetLife: ['yellowTram', 'scooter'],
  landmarks: {
    moleAntonelliana: {lat: 45.069, lon: 7.693, name: {en: 'Mole Antonelliana'}},
    superga: {
      lat: 45.081,
      lon: 7.768,
      name: {en: 'Basilica of Superga', it: 'Basilica di Superga', es: 'Basílica de Superga', pt: 'Basílica de Superga', fr: 'Basilique de Superga', de: 'Basilika Superga'},
    },
  },
  neighborhoods: [
    {name: 'Centro', lat: 45.07, lon: 7.685, character: 'oldTown'},
    {name: 'San Salvario', lat: 45.056, lon: 7.68, character: 'nightlife'},
    {name: 'Crocetta', lat: 45.057, lon: 7.664, character: 'leafy'},
    {name: 'Borgo Po', lat: 45.06, lon: 7.701, character: 'waterfront'},
  ],
};
