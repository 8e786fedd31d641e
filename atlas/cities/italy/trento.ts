import type {CityDefinition} from '@veduta/atlas/listedCity';

export const trento: CityDefinition = {
  placeId: '3165243',
  terrain: ['river', 'mountains'],
  houseKits: ['mediterranean'],
  landmarks: {
    buonconsiglioCastle: {
      lat: 46.071,
      lon: 11.127,
      name: {
        en: 'Buonconsiglio Castle',
        it: 'Castello del Buonconsiglio',
        de: 'Castello del Buonconsiglio',
        es: 'Castillo del Buonconsiglio',
        fr: 'Château du Bon-Conseil',
        pt: 'Castelo do Buonconsiglio',
      },
    },
  },
};
