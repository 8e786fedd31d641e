import type {CityDefinition} from '@veduta/atlas/listedCity';

export const alicante: CityDefinition = {
  placeId: '2521978',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['mediterranean', 'ensanche'],
  streetLife: ['sailboat', 'scooter'],
  landmarks: {
    santaBarbaraCastle: {
      lat: 38.349,
      lon: -0.478,
      name: {
        en: 'Santa Bárbara Castle',
        es: 'Castillo de Santa Bárbara',
        fr: 'Château de Santa Bárbara',
        de: 'Burg Santa Bárbara',
        it: 'Castello di Santa Barbara',
        pt: 'Castelo de Santa Bárbara',
      },
    },
  },
  neighborhoods: [
    {name: 'Centro', lat: 38.345, lon: -0.485, character: 'waterfront'},
    {name: 'Santa Cruz', lat: 38.348, lon: -0.482, character: 'oldTown'},
  ],
};
