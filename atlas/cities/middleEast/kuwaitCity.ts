import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kuwaitCity: CityDefinition = {
  placeId: '285787',
  terrain: ['coast'],
  houseKits: ['arabian', 'highRise'],
  streetLife: ['dhow'],
  landmarks: {
    kuwaitTowers: {
      lat: 29.39,
      lon: 48.003,
      name: {en: 'Kuwait Towers', es: 'Torres de Kuwait', fr: 'Tours du Koweït', de: 'Kuwait-Türme', it: 'Torri del Kuwait', pt: 'Torres do Kuwait'},
    },
  },
};
