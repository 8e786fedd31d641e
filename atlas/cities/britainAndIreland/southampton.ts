import type {CityDefinition} from '@veduta/atlas/listedCity';

export const southampton: CityDefinition = {
  placeId: '2637487',
  terrain: ['coast'],
  houseKits: ['british'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    bargate: {lat: 50.903, lon: -1.404, name: {en: 'Bargate'}},
  },
  neighborhoods: [
    {name: 'Old Town', lat: 50.899, lon: -1.405, character: 'oldTown'},
    {name: 'Ocean Village', lat: 50.895, lon: -1.391, character: 'waterfront'},
    {name: 'Highfield', lat: 50.931, lon: -1.396, character: 'leafy'},
  ],
};
