import type {CityDefinition} from '@veduta/atlas/listedCity';

export const maceio: CityDefinition = {
  placeId: '3395981',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    pontaVerdeLighthouse: {lat: -9.667, lon: -35.692, name: {en: 'Ponta Verde Lighthouse', pt: 'Farol da Ponta Verde'}},
  },
};
