import type {CityDefinition} from '@veduta/atlas/listedCity';

export const canterbury: CityDefinition = {
  placeId: '2653877',
  terrain: ['river'],
  houseKits: ['british'],
  landmarks: {
    cathedral: {
      lat: 51.28,
      lon: 1.083,
      name: {
        en: 'Canterbury Cathedral',
        es: 'Catedral de Canterbury',
        fr: 'Cathédrale de Canterbury',
        de: 'Kathedrale von Canterbury',
        it: 'Cattedrale di Canterbury',
        pt: 'Catedral de Cantuária',
      },
    },
  },
};
