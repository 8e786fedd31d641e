import type {CityDefinition} from '@veduta/atlas/listedCity';

export const perth: CityDefinition = {
  placeId: '2063523',
  terrain: ['river'],
  houseKits: ['australian', 'highRise'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    bellTower: {lat: -31.959, lon: 115.858, name: {en: 'The Bell Tower'}},
    matagarupBridge: {lat: -31.954, lon: 115.885, name: {en: 'Matagarup Bridge'}},
  },
  neighborhoods: [
    {name: 'Perth CBD', lat: -31.954, lon: 115.859, character: 'towers'},
    {name: 'Elizabeth Quay', lat: -31.958, lon: 115.856, character: 'waterfront'},
    {name: 'Northbridge', lat: -31.947, lon: 115.856, character: 'nightlife'},
    {name: 'West Perth', lat: -31.95, lon: 115.842, character: 'leafy'},
  ],
};
