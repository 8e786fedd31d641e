import type {CityDefinition} from '@veduta/atlas/listedCity';

export const peterborough: CityDefinition = {
  placeId: '2640354',
  terrain: ['river'],
  houseKits: ['british'],
  landmarks: {
    cathedral: {
      lat: 52.572,
      lon: -0.239,
      name: {
        en: 'Peterborough Cathedral',
        es: 'Catedral de Peterborough',
        pt: 'Catedral de Peterborough',
        fr: 'Cathédrale de Peterborough',
        de: 'Kathedrale von Peterborough',
        it: 'Cattedrale di Peterborough',
      },
    },
  },
};
