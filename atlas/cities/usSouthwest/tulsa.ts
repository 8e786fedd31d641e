import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tulsa: CityDefinition = {
  placeId: '4553433',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    goldenDriller: {lat: 36.134, lon: -95.931, name: {en: 'Golden Driller'}},
    bostonAvenueChurch: {lat: 36.144, lon: -95.984, name: {en: 'Boston Avenue Church'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 36.153, lon: -95.991, character: 'towers'},
    {name: 'Brookside', lat: 36.111, lon: -95.976, character: 'nightlife'},
    {name: 'Maple Ridge', lat: 36.131, lon: -95.982, character: 'leafy'},
  ],
};
