import type {CityDefinition} from '@veduta/atlas/listedCity';

export const trieste: CityDefinition = {
  placeId: '3165185',
  terrain: ['coast', 'hills'],
  houseKits: ['gruenderzeit', 'mediterranean'],
  streetLife: ['sailboat'],
  landmarks: {
    miramareCastle: {
      lat: 45.702,
      lon: 13.712,
      name: {en: 'Miramare Castle', it: 'Castello di Miramare', es: 'Castillo de Miramar', fr: 'Château de Miramare', de: 'Schloss Miramare', pt: 'Castelo de Miramare'},
    },
  },
  neighborhoods: [
    {name: 'Città Vecchia', lat: 45.648, lon: 13.768, character: 'oldTown'},
    {name: 'Borgo Teresiano', lat: 45.653, lon: 13.774, character: 'waterfront'},
    {name: 'San Vito', lat: 45.641, lon: 13.767, character: 'leafy'},
  ],
};
