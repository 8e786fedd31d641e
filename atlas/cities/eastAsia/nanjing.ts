import type {CityDefinition} from '@veduta/atlas/listedCity';

export const nanjing: CityDefinition = {
  placeId: '1799962',
  terrain: ['river', 'hills'],
  houseKits: ['chinese', 'highRise'],
  landmarks: {
    sunYatSenMausoleum: {
      lat: 32.064,
      lon: 118.848,
      name: {
        en: 'Sun Yat-sen Mausoleum',
        es: 'Mausoleo de Sun Yat-sen',
        fr: 'Mausolée de Sun Yat-sen',
        de: 'Sun-Yat-sen-Mausoleum',
        it: 'Mausoleo di Sun Yat-sen',
        pt: 'Mausoléu de Sun Yat-sen',
      },
    },
    zifengTower: {lat: 32.062, lon: 118.778, name: {en: 'Zifeng Tower', es: 'Torre Zifeng', it: 'Torre Zifeng', pt: 'Torre Zifeng', fr: 'Tour Zifeng'}},
  },
};
