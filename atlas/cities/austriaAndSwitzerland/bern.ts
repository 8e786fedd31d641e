import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bern: CityDefinition = {
  placeId: '2661552',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean'],
  streetLife: ['redTram'],
  landmarks: {
    zytglogge: {lat: 46.948, lon: 7.448, name: {en: 'Zytglogge'}},
    federalPalace: {
      lat: 46.947,
      lon: 7.444,
      name: {en: 'Federal Palace', de: 'Bundeshaus', es: 'Palacio Federal', fr: 'Palais fédéral', it: 'Palazzo federale', pt: 'Palácio Federal'},
    },
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 46.948, lon: 7.45, character: 'oldTown'},
    {name: 'Matte', lat: 46.947, lon: 7.457, character: 'waterfront'},
    {name: 'Kirchenfeld', lat: 46.94, lon: 7.453, character: 'leafy'},
    {name: 'Lorraine', lat: 46.958, lon: 7.444, character: 'nightlife'},
  ],
};
