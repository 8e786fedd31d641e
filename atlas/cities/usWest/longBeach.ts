import type {CityDefinition} from '@veduta/atlas/listedCity';

export const longBeach: CityDefinition = {
  placeId: '5367929',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['southwestern', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    queenMary: {lat: 33.753, lon: -118.19, name: {en: 'Queen Mary'}},
    villaRiviera: {lat: 33.766, lon: -118.183, name: {en: 'Villa Riviera'}},
  },
};
