import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saintPaul: CityDefinition = {
  placeId: '5045360',
  terrain: ['river', 'hills'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['paddleSteamer'],
  landmarks: {
    cathedral: {lat: 44.947, lon: -93.109, name: {en: 'Cathedral of Saint Paul', es: 'Catedral de San Pablo'}},
    stateCapitol: {lat: 44.955, lon: -93.102, name: {en: 'Minnesota State Capitol', es: 'Capitolio de Minnesota'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 44.948, lon: -93.094, character: 'towers'},
    {name: 'Summit Hill', lat: 44.938, lon: -93.135, character: 'leafy'},
    {name: 'Cathedral Hill', lat: 44.947, lon: -93.116, character: 'oldTown'},
    {name: 'Highland Park', lat: 44.916, lon: -93.183, character: 'leafy'},
  ],
};
