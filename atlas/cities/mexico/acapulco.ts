import type {CityDefinition} from '@veduta/atlas/listedCity';

export const acapulco: CityDefinition = {
  placeId: '3533462',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    laQuebrada: {lat: 16.846, lon: -99.915, name: {en: 'La Quebrada'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: 16.849, lon: -99.908, character: 'oldTown'},
    {name: 'Costa Azul', lat: 16.849, lon: -99.85, character: 'waterfront'},
    {name: 'Caleta', lat: 16.833, lon: -99.904, character: 'waterfront'},
    {name: 'Condesa', lat: 16.857, lon: -99.868, character: 'nightlife'},
  ],
};
