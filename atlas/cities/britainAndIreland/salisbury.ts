import type {CityDefinition} from '@veduta/atlas/listedCity';

export const salisbury: CityDefinition = {
  placeId: '2638664',
  terrain: ['river'],
  houseKits: ['british'],
  landmarks: {
    cathedral: {
      lat: 51.065,
      lon: -1.797,
      name: {
        en: 'Salisbury Cathedral',
        es: 'Catedral de Salisbury',
        pt: 'Catedral de Salisbury',
        fr: 'Cathédrale de Salisbury',
        de: 'Kathedrale von Salisbury',
        it: 'Cattedrale di Salisbury',
      },
    },
  },
};
