import type {CityDefinition} from '@veduta/atlas/listedCity';

export const karlsruhe: CityDefinition = {
  placeId: '2892794',
  terrain: [],
  houseKits: ['gruenderzeit'],
  streetLife: ['yellowTram', 'bicycle'],
  landmarks: {
    palace: {
      lat: 49.014,
      lon: 8.404,
      name: {en: 'Karlsruhe Palace', de: 'Schloss Karlsruhe', es: 'Palacio de Karlsruhe', fr: 'Château de Karlsruhe', it: 'Castello di Karlsruhe', pt: 'Palácio de Karlsruhe'},
    },
  },
  neighborhoods: [
    {name: 'Innenstadt', lat: 49.009, lon: 8.404, character: 'oldTown'},
    {name: 'Südstadt', lat: 49.0, lon: 8.408, character: 'nightlife'},
    {name: 'Weststadt', lat: 49.01, lon: 8.372, character: 'leafy'},
  ],
};
