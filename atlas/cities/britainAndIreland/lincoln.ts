import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lincoln: CityDefinition = {
  placeId: '2644487',
  terrain: ['river', 'hills'],
  houseKits: ['british'],
  landmarks: {
    cathedral: {
      lat: 53.234,
      lon: -0.536,
      name: {en: 'Lincoln Cathedral', es: 'Catedral de Lincoln', pt: 'Catedral de Lincoln', fr: 'Cathédrale de Lincoln', de: 'Kathedrale von Lincoln', it: 'Cattedrale di Lincoln'},
    },
  },
  neighborhoods: [
    {name: 'Bailgate', lat: 53.236, lon: -0.538, character: 'oldTown'},
    {name: 'Brayford', lat: 53.228, lon: -0.546, character: 'waterfront'},
  ],
};
