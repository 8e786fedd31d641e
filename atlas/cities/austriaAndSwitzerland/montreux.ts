import type {CityDefinition} from '@veduta/atlas/listedCity';

export const montreux: CityDefinition = {
  placeId: '2659601',
  terrain: ['lake', 'mountains'],
  houseKits: ['haussmann'],
  streetLife: ['paddleSteamer'],
  landmarks: {
    chillonCastle: {
      lat: 46.414,
      lon: 6.927,
      name: {en: 'Chillon Castle', fr: 'Château de Chillon', de: 'Schloss Chillon', es: 'Castillo de Chillon', it: 'Castello di Chillon', pt: 'Castelo de Chillon'},
    },
  },
};
