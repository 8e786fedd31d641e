import type {CityDefinition} from '@veduta/atlas/listedCity';

export const merida: CityDefinition = {
  placeId: '2513917',
  terrain: ['river'],
  houseKits: ['whitewashed', 'mediterranean'],
  landmarks: {
    romanTheater: {
      lat: 38.915,
      lon: -6.339,
      name: {
        en: 'Roman Theatre of Mérida',
        es: 'Teatro Romano de Mérida',
        pt: 'Teatro Romano de Mérida',
        fr: 'Théâtre romain de Mérida',
        de: 'Römisches Theater von Mérida',
        it: 'Teatro romano di Mérida',
      },
    },
  },
};
