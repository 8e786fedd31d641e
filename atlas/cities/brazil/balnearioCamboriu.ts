import type {CityDefinition} from '@veduta/atlas/listedCity';

export const balnearioCamboriu: CityDefinition = {
  placeId: '3471039',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    yachthouse: {lat: -27.007, lon: -48.607, name: {en: 'Yachthouse'}},
    cristoLuz: {lat: -26.989, lon: -48.647, name: {en: 'Cristo Luz'}},
  },
};
