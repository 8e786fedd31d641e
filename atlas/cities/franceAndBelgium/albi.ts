import type {CityDefinition} from '@veduta/atlas/listedCity';

export const albi: CityDefinition = {
  placeId: '3038261',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    cathedral: {
      lat: 43.928,
      lon: 2.143,
      name: {en: 'Albi Cathedral', fr: 'Cathédrale Sainte-Cécile', de: 'Kathedrale von Albi', es: 'Catedral de Albi', pt: 'Catedral de Albi', it: 'Cattedrale di Albi'},
    },
  },
};
