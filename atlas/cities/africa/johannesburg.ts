import type {CityDefinition} from '@veduta/atlas/listedCity';

export const johannesburg: CityDefinition = {
  placeId: '993800',
  terrain: ['hills'],
  houseKits: ['australian', 'highRise'],
  streetLife: ['minibus'],
  landmarks: {
    hillbrowTower: {lat: -26.187, lon: 28.049, name: {en: 'Hillbrow Tower', es: 'Torre Hillbrow', it: 'Torre Hillbrow', pt: 'Torre Hillbrow', fr: 'Tour de Hillbrow'}},
    orlandoTowers: {lat: -26.254, lon: 27.927, name: {en: 'Orlando Towers'}},
    soccerCity: {lat: -26.235, lon: 27.982, name: {en: 'Soccer City'}},
  },
  neighborhoods: [
    {name: 'Braamfontein', lat: -26.193, lon: 28.034, character: 'towers'},
    {name: 'Maboneng', lat: -26.204, lon: 28.059, character: 'nightlife'},
    {name: 'Rosebank', lat: -26.146, lon: 28.042, character: 'leafy'},
    {name: 'Melville', lat: -26.175, lon: 28.008, character: 'nightlife'},
  ],
};
