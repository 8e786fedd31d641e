import type {CityDefinition} from '@veduta/atlas/listedCity';

export const limoges: CityDefinition = {
  placeId: '2998286',
  terrain: ['river', 'hills'],
  houseKits: ['haussmann'],
  landmarks: {
    benedictinsStation: {
      lat: 45.836,
      lon: 1.268,
      name: {
        en: 'Limoges-Bénédictins Station',
        fr: 'Gare des Bénédictins',
        de: 'Bahnhof Limoges-Bénédictins',
        es: 'Estación de Limoges-Bénédictins',
        it: 'Stazione di Limoges-Bénédictins',
        pt: 'Estação de Limoges-Bénédictins',
      },
    },
  },
  neighborhoods: [
    {name: 'Le Château', lat: 45.83, lon: 1.258, character: 'oldTown'},
    {name: 'La Cité', lat: 45.829, lon: 1.266, character: 'waterfront'},
  ],
};
