import type {CityDefinition} from '@veduta/atlas/listedCity';

export const girona: CityDefinition = {
  placeId: '3121456',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean'],
  streetLife: ['bicycle'],
  landmarks: {
    cathedral: {
      lat: 41.987,
      lon: 2.826,
      name: {en: 'Girona Cathedral', es: 'Catedral de Girona', pt: 'Catedral de Girona', fr: 'Cathédrale de Gérone', de: 'Kathedrale von Girona', it: 'Cattedrale di Girona'},
    },
  },
};
