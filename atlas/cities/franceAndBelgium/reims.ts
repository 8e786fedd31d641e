import type {CityDefinition} from '@veduta/atlas/listedCity';

export const reims: CityDefinition = {
  placeId: '2984114',
  terrain: [],
  houseKits: ['haussmann'],
  landmarks: {
    cathedral: {
      lat: 49.254,
      lon: 4.034,
      name: {en: 'Reims Cathedral', fr: 'Cathédrale de Reims', de: 'Kathedrale von Reims', es: 'Catedral de Reims', pt: 'Catedral de Reims', it: 'Cattedrale di Reims'},
    },
  },
  neighborhoods: [
    {name: 'Centre', lat: 49.256, lon: 4.031, character: 'oldTown'},
    {name: 'Saint-Remi', lat: 49.243, lon: 4.042, character: 'leafy'},
  ],
};
