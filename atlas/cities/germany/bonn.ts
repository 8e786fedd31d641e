import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bonn: CityDefinition = {
  placeId: '2946447',
  terrain: ['river', 'hills'],
  houseKits: ['gruenderzeit'],
  landmarks: {
    minster: {
      lat: 50.733,
      lon: 7.1,
      name: {
        en: 'Bonn Minster and Beethoven Monument',
        de: 'Bonner Münster und Beethoven-Denkmal',
        es: 'Basílica de Bonn',
        pt: 'Basílica de Bonn',
        fr: 'Basilique de Bonn',
        it: 'Duomo di Bonn',
      },
    },
  },
  neighborhoods: [
    {name: 'Zentrum', lat: 50.735, lon: 7.101, character: 'oldTown'},
    {name: 'Südstadt', lat: 50.725, lon: 7.106, character: 'leafy'},
    {name: 'Gronau', lat: 50.717, lon: 7.127, character: 'towers'},
    {name: 'Nordstadt', lat: 50.741, lon: 7.092, character: 'nightlife'},
  ],
};
