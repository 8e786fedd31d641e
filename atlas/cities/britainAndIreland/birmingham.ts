import type {CityDefinition} from '@veduta/atlas/listedCity';

export const birmingham: CityDefinition = {
  placeId: '2655603',
  terrain: [],
  houseKits: ['british', 'highRise'],
  streetLife: ['doubleDeckerBus', 'blackTaxi', 'blueTram'],
  landmarks: {
    library: {
      lat: 52.48,
      lon: -1.908,
      name: {en: 'Library of Birmingham', es: 'Biblioteca de Birmingham', pt: 'Biblioteca de Birmingham', fr: 'Bibliothèque de Birmingham', it: 'Biblioteca di Birmingham'},
    },
    oldJoe: {lat: 52.45, lon: -1.931, name: {en: 'Old Joe'}},
    rotunda: {lat: 52.478, lon: -1.895, name: {en: 'Rotunda and St Martin’s'}},
  },
  neighborhoods: [
    {name: 'City Centre', lat: 52.48, lon: -1.899, character: 'towers'},
    {name: 'Jewellery Quarter', lat: 52.488, lon: -1.912, character: 'oldTown'},
    {name: 'Digbeth', lat: 52.475, lon: -1.885, character: 'nightlife'},
    {name: 'Edgbaston', lat: 52.461, lon: -1.921, character: 'leafy'},
    {name: 'Moseley', lat: 52.446, lon: -1.888, character: 'leafy'},
  ],
};
