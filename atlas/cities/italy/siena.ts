import type {CityDefinition} from '@veduta/atlas/listedCity';

export const siena: CityDefinition = {
  placeId: '3166548',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    palazzoPubblico: {
      lat: 43.318,
      lon: 11.332,
      name: {
        en: 'Palazzo Pubblico and Torre del Mangia',
        it: 'Palazzo Pubblico e Torre del Mangia',
        es: 'Torre del Mangia',
        fr: 'Torre del Mangia',
        de: 'Torre del Mangia',
        pt: 'Torre del Mangia',
      },
    },
    cathedral: {
      lat: 43.318,
      lon: 11.329,
      name: {en: 'Siena Cathedral', it: 'Duomo di Siena', es: 'Catedral de Siena', pt: 'Catedral de Siena', fr: 'Cathédrale de Sienne', de: 'Dom von Siena'},
    },
  },
};
