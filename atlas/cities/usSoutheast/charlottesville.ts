import type {CityDefinition} from '@veduta/atlas/listedCity';

export const charlottesville: CityDefinition = {
  placeId: '4752031',
  terrain: ['hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    monticello: {lat: 38.01, lon: -78.452, name: {en: 'Monticello'}},
    rotunda: {lat: 38.036, lon: -78.503, name: {en: 'The Rotunda'}},
  },
};
