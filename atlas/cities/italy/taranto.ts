import type {CityDefinition} from '@veduta/atlas/listedCity';

export const taranto: CityDefinition = {
  placeId: '3165926',
  terrain: ['coast'],
  houseKits: ['mediterranean'],
  streetLife: ['sailboat'],
  landmarks: {
    aragoneseCastle: {
      lat: 40.473,
      lon: 17.234,
      name: {en: 'Aragonese Castle', it: 'Castello Aragonese', de: 'Castello Aragonese', es: 'Castillo Aragonés', fr: 'Château aragonais', pt: 'Castelo Aragonês'},
    },
  },
  neighborhoods: [
    {name: 'Città Vecchia', lat: 40.476, lon: 17.229, character: 'oldTown'},
    {name: 'Borgo', lat: 40.47, lon: 17.243, character: 'waterfront'},
  ],
};
