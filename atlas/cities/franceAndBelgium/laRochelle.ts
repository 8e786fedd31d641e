import type {CityDefinition} from '@veduta/atlas/listedCity';

export const laRochelle: CityDefinition = {
  placeId: '3006787',
  terrain: ['coast'],
  houseKits: ['mediterranean'],
  streetLife: ['sailboat', 'bicycle'],
  landmarks: {
    harborTowers: {
      lat: 46.156,
      lon: -1.154,
      name: {
        en: 'Towers of La Rochelle',
        fr: 'Tours du Vieux-Port',
        de: 'Hafentürme von La Rochelle',
        es: 'Torres de La Rochelle',
        pt: 'Torres de La Rochelle',
        it: 'Torri di La Rochelle',
      },
    },
  },
};
