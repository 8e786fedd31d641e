import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dover: CityDefinition = {
  placeId: '2651048',
  terrain: ['coast', 'hills'],
  houseKits: ['british'],
  streetLife: ['ferry'],
  landmarks: {
    castle: {
      lat: 51.13,
      lon: 1.321,
      name: {
        en: 'Dover Castle and the White Cliffs',
        es: 'Castillo y acantilados de Dover',
        fr: 'Château et falaises de Douvres',
        de: 'Burg und Kreidefelsen von Dover',
        it: 'Castello e scogliere di Dover',
        pt: 'Castelo e falésias de Dover',
      },
    },
  },
};
