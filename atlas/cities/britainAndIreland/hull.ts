import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hull: CityDefinition = {
  placeId: '2645425',
  terrain: ['river'],
  houseKits: ['british'],
  landmarks: {
    humberBridge: {lat: 53.708, lon: -0.45, name: {en: 'Humber Bridge', es: 'Puente del Humber', fr: 'Pont du Humber', de: 'Humber-Brücke', pt: 'Ponte do Humber'}},
    theDeep: {lat: 53.739, lon: -0.33, name: {en: 'The Deep'}},
  },
  neighborhoods: [
    {name: 'Old Town', lat: 53.743, lon: -0.333, character: 'oldTown'},
    {name: 'Marina', lat: 53.739, lon: -0.337, character: 'waterfront'},
    {name: 'The Avenues', lat: 53.757, lon: -0.365, character: 'leafy'},
  ],
};
