import type {CityDefinition} from '@veduta/atlas/listedCity';

export const guimaraes: CityDefinition = {
  placeId: '2738752',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    castle: {
      lat: 41.448,
      lon: -8.29,
      name: {en: 'Guimarães Castle', pt: 'Castelo de Guimarães', es: 'Castillo de Guimarães', fr: 'Château de Guimarães', de: 'Burg von Guimarães', it: 'Castello di Guimarães'},
    },
  },
};
