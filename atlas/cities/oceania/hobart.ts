import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hobart: CityDefinition = {
  placeId: '2163355',
  terrain: ['coast', 'river', 'hills'],
  houseKits: ['australian'],
  streetLife: ['sailboat', 'ferry'],
  landmarks: {
    kunanyi: {lat: -42.896, lon: 147.237, name: {en: 'kunanyi / Mount Wellington', es: 'Monte Wellington', it: 'Monte Wellington', pt: 'Monte Wellington', fr: 'Mont Wellington'}},
    wrestPoint: {lat: -42.902, lon: 147.338, name: {en: 'Wrest Point'}},
  },
  neighborhoods: [
    {name: 'Hobart CBD', lat: -42.882, lon: 147.327, character: 'oldTown'},
    {name: 'Battery Point', lat: -42.89, lon: 147.333, character: 'waterfront'},
  ],
};
