import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sanGimignano: CityDefinition = {
  placeId: '3168320',
  terrain: ['hills'],
  isCarFree: true,
  houseKits: ['mediterranean'],
  landmarks: {
    towers: {
      lat: 43.468,
      lon: 11.043,
      name: {
        en: 'Towers of San Gimignano',
        it: 'Torri di San Gimignano',
        es: 'Torres de San Gimignano',
        pt: 'Torres de San Gimignano',
        fr: 'Tours de San Gimignano',
        de: 'Türme von San Gimignano',
      },
    },
  },
};
