import type {CityDefinition} from '@veduta/atlas/listedCity';

export const waco: CityDefinition = {
  placeId: '4739526',
  terrain: ['river'],
  houseKits: ['northAmerican'],
  landmarks: {
    suspensionBridge: {lat: 31.561, lon: -97.127, name: {en: 'Waco Suspension Bridge'}},
    silos: {lat: 31.553, lon: -97.129, name: {en: 'The Silos'}},
  },
};
