import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tulsa: CityDefinition = {
  placeId: '4553433',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    goldenDriller: {lat: 36.134, lon: -95.931, name: {en: 'Golden Driller'}},
    bostonAvenueChurch: {lat: 36.144, lon: -95.984, name: {en: 'Boston Avenue Church'}},
  },
};
