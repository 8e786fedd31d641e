import type {CityDefinition} from '@veduta/atlas/listedCity';

export const santiagoDeCompostela: CityDefinition = {
  placeId: '3109642',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    cathedral: {
      lat: 42.881,
      lon: -8.545,
      name: {
        en: 'Santiago de Compostela Cathedral',
        es: 'Catedral de Santiago de Compostela',
        pt: 'Catedral de Santiago de Compostela',
        fr: 'Cathédrale de Saint-Jacques-de-Compostelle',
        de: 'Kathedrale von Santiago de Compostela',
        it: 'Cattedrale di Santiago di Compostela',
      },
    },
  },
};
