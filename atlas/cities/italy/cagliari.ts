import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cagliari: CityDefinition = {
  placeId: '2525473',
  terrain: ['coast', 'hills'],
  houseKits: ['mediterranean'],
  streetLife: ['sailboat', 'ferry'],
  landmarks: {
    saintRemyBastion: {
      lat: 39.216,
      lon: 9.116,
      name: {
        en: 'Bastion of Saint Remy',
        it: 'Bastione di Saint Remy',
        de: 'Bastione di Saint Remy',
        es: 'Bastión de Saint Remy',
        fr: 'Bastion Saint-Rémy',
        pt: 'Bastião de Saint Remy',
      },
    },
  },
  neighborhoods: [
    {name: 'Castello', lat: 39.219, lon: 9.116, character: 'oldTown'},
    {name: 'Marina', lat: 39.214, lon: 9.113, character: 'waterfront'},
  ],
};
