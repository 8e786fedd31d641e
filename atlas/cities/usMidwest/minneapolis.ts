import type {CityDefinition} from '@veduta/atlas/listedCity';

export const minneapolis: CityDefinition = {
  placeId: '5037649',
  terrain: ['river', 'lake'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['bicycle'],
  landmarks: {
    spoonbridgeAndCherry: {lat: 44.97, lon: -93.289, name: {en: 'Spoonbridge and Cherry'}},
    stoneArchBridge: {lat: 44.981, lon: -93.254, name: {en: 'Stone Arch Bridge'}},
    foshayTower: {lat: 44.974, lon: -93.272, name: {en: 'Foshay Tower'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 44.976, lon: -93.272, character: 'towers'},
    {name: 'Mill District', lat: 44.979, lon: -93.257, character: 'waterfront'},
    {name: 'North Loop', lat: 44.987, lon: -93.277, character: 'nightlife'},
    {name: 'Lowry Hill', lat: 44.966, lon: -93.296, character: 'leafy'},
  ],
};
