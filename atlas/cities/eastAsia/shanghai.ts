import type {CityDefinition} from '@veduta/atlas/listedCity';

export const shanghai: CityDefinition = {
  placeId: '1796236',
  name: {en: 'Shanghai', es: 'Shanghái', pt: 'Xangai'},
  terrain: ['river'],
  houseKits: ['chinese', 'highRise'],
  streetLife: ['ferry', 'tourBoat', 'scooter', 'bicycle'],
  landmarks: {
    orientalPearlTower: {lat: 31.242, lon: 121.495, name: {en: 'Oriental Pearl Tower', es: 'Torre Perla Oriental', fr: 'Perle de l’Orient', pt: 'Torre Pérola Oriental'}},
    bund: {lat: 31.238, lon: 121.486, name: {en: 'The Bund', es: 'El Bund', fr: 'Le Bund', de: 'Der Bund', it: 'Il Bund', pt: 'O Bund'}},
    shanghaiTower: {lat: 31.236, lon: 121.501, name: {en: 'Shanghai Tower', es: 'Torre de Shanghái', fr: 'Tour Shanghai', pt: 'Torre de Xangai'}},
  },
  neighborhoods: [
    {name: 'The Bund', lat: 31.239, lon: 121.486, character: 'waterfront'},
    {name: 'Lujiazui', lat: 31.238, lon: 121.501, character: 'towers'},
    {name: 'Old City', lat: 31.226, lon: 121.488, character: 'oldTown'},
    {name: 'Xintiandi', lat: 31.221, lon: 121.47, character: 'nightlife'},
    {name: 'Tianzifang', lat: 31.21, lon: 121.464, character: 'oldTown'},
    {name: 'Jing’an', lat: 31.225, lon: 121.442, character: 'towers'},
    {name: 'People’s Square', lat: 31.231, lon: 121.47, character: 'towers'},
    {name: 'Xujiahui', lat: 31.195, lon: 121.433, character: 'towers'},
    {name: 'Hengshan Road', lat: 31.206, lon: 121.442, character: 'leafy'},
    {name: 'North Bund', lat: 31.252, lon: 121.499, character: 'waterfront'},
    {name: 'Century Park', lat: 31.217, lon: 121.547, character: 'leafy'},
  ],
};
