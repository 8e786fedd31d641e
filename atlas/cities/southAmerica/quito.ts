import type {CityDefinition} from '@veduta/atlas/listedCity';

export const quito: CityDefinition = {
  placeId: '3652462',
  terrain: ['mountains'],
  houseKits: ['andean', 'highRise'],
  landmarks: {
    virginOfElPanecillo: {lat: -0.229, lon: -78.519, name: {en: 'Virgin of El Panecillo', es: 'Virgen de El Panecillo'}},
    basilica: {lat: -0.215, lon: -78.507, name: {en: 'Basílica del Voto Nacional'}},
    mitadDelMundo: {lat: -0.002, lon: -78.456, name: {en: 'Mitad del Mundo'}},
  },
  neighborhoods: [
    {name: 'Centro Histórico', lat: -0.22, lon: -78.512, character: 'oldTown'},
    {name: 'La Mariscal', lat: -0.203, lon: -78.491, character: 'nightlife'},
    {name: 'La Carolina', lat: -0.183, lon: -78.484, character: 'towers'},
  ],
};
