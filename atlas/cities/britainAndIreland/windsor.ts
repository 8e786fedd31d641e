import type {CityDefinition} from '@veduta/atlas/listedCity';

export const windsor: CityDefinition = {
  placeId: '2633842',
  terrain: ['river'],
  houseKits: ['british'],
  landmarks: {
    castle: {
      lat: 51.484,
      lon: -0.604,
      name: {en: 'Windsor Castle', es: 'Castillo de Windsor', fr: 'Château de Windsor', de: 'Schloss Windsor', it: 'Castello di Windsor', pt: 'Castelo de Windsor'},
    },
  },
};
