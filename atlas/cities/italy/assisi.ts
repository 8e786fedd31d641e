import type {CityDefinition} from '@veduta/atlas/listedCity';

export const assisi: CityDefinition = {
  placeId: '3182722',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    stFrancisBasilica: {
      lat: 43.075,
      lon: 12.606,
      name: {
        en: 'Basilica of St Francis',
        it: 'Basilica di San Francesco',
        es: 'Basílica de San Francisco',
        fr: 'Basilique Saint-François',
        de: 'Basilika San Francesco',
        pt: 'Basílica de São Francisco',
      },
    },
  },
};
