import type {CityDefinition} from '@veduta/atlas/listedCity';

export const westPalmBeach: CityDefinition = {
  placeId: '4177887',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    breakers: {lat: 26.714, lon: -80.034, name: {en: 'The Breakers'}},
    jupiterLighthouse: {lat: 26.949, lon: -80.082, name: {en: 'Jupiter Inlet Lighthouse'}},
  },
};
