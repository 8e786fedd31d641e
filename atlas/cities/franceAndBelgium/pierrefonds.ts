import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pierrefonds: CityDefinition = {
  placeId: '2987270',
  terrain: ['lake', 'hills'],
  houseKits: ['haussmann'],
  landmarks: {
    castle: {
      lat: 49.347,
      lon: 2.98,
      name: {en: 'Château de Pierrefonds', de: 'Schloss Pierrefonds', es: 'Castillo de Pierrefonds', it: 'Castello di Pierrefonds', pt: 'Castelo de Pierrefonds'},
    },
  },
};
