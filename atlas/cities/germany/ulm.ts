import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ulm: CityDefinition = {
  placeId: '2820256',
  terrain: ['river'],
  houseKits: ['centralEuropean'],
  landmarks: {
    minster: {
      lat: 48.399,
      lon: 9.992,
      name: {en: 'Ulm Minster', de: 'Ulmer Münster', es: 'Iglesia Mayor de Ulm', fr: 'Église principale d’Ulm', it: 'Duomo di Ulma', pt: 'Catedral de Ulm'},
    },
  },
  neighborhoods: [
    {name: 'Stadtmitte', lat: 48.399, lon: 9.992, character: 'oldTown'},
    {name: 'Fischerviertel', lat: 48.396, lon: 9.989, character: 'waterfront'},
    {name: 'Söflingen', lat: 48.398, lon: 9.955, character: 'leafy'},
  ],
};
