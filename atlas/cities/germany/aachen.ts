import type {CityDefinition} from '@veduta/atlas/listedCity';

export const aachen: CityDefinition = {
  placeId: '3247449',
  terrain: ['hills'],
  houseKits: ['gruenderzeit'],
  landmarks: {
    cathedral: {
      lat: 50.775,
      lon: 6.084,
      name: {en: 'Aachen Cathedral', de: 'Aachener Dom', es: 'Catedral de Aquisgrán', fr: 'Cathédrale d’Aix-la-Chapelle', it: 'Cattedrale di Aquisgrana', pt: 'Catedral de Aachen'},
    },
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 50.775, lon: 6.084, character: 'oldTown'},
    {name: 'Pontviertel', lat: 50.781, lon: 6.079, character: 'nightlife'},
    {name: 'Burtscheid', lat: 50.762, lon: 6.092, character: 'leafy'},
  ],
};
