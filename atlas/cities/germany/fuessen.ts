import type {CityDefinition} from '@veduta/atlas/listedCity';

export const fuessen: CityDefinition = {
  placeId: '2923507',
  terrain: ['lake', 'mountains'],
  houseKits: ['alpine'],
  landmarks: {
    neuschwanstein: {
      lat: 47.558,
      lon: 10.75,
      name: {
        en: 'Neuschwanstein Castle',
        de: 'Schloss Neuschwanstein',
        es: 'Castillo de Neuschwanstein',
        fr: 'Château de Neuschwanstein',
        it: 'Castello di Neuschwanstein',
        pt: 'Castelo de Neuschwanstein',
      },
    },
  },
};
