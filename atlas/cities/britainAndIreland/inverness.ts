import type {CityDefinition} from '@veduta/atlas/listedCity';

export const inverness: CityDefinition = {
  placeId: '2646088',
  terrain: ['river', 'hills'],
  houseKits: ['scottish'],
  landmarks: {
    castle: {
      lat: 57.476,
      lon: -4.226,
      name: {en: 'Inverness Castle', es: 'Castillo de Inverness', fr: 'Château d’Inverness', it: 'Castello di Inverness', pt: 'Castelo de Inverness'},
    },
  },
};
