import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ferrara: CityDefinition = {
  placeId: '3177090',
  terrain: [],
  houseKits: ['mediterranean'],
  streetLife: ['bicycle'],
  landmarks: {
    esteCastle: {
      lat: 44.838,
      lon: 11.62,
      name: {en: 'Este Castle', it: 'Castello Estense', de: 'Castello Estense', es: 'Castillo de los Este', fr: 'Château d’Este', pt: 'Castelo Estense'},
    },
  },
};
