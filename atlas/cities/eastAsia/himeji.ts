import type {CityDefinition} from '@veduta/atlas/listedCity';

export const himeji: CityDefinition = {
  placeId: '1862627',
  terrain: ['hills'],
  houseKits: ['japanese'],
  landmarks: {
    castle: {
      lat: 34.839,
      lon: 134.694,
      name: {en: 'Himeji Castle', es: 'Castillo de Himeji', fr: 'Château de Himeji', de: 'Burg Himeji', it: 'Castello di Himeji', pt: 'Castelo de Himeji'},
    },
  },
};
