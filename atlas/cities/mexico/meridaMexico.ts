import type {CityDefinition} from '@veduta/atlas/listedCity';

export const meridaMexico: CityDefinition = {
  placeId: '3523349',
  terrain: [],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 20.967, lon: -89.623, name: {en: 'Mérida Cathedral', es: 'Catedral de Mérida'}},
    monumentoALaPatria: {lat: 20.99, lon: -89.617, name: {en: 'Monumento a la Patria'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: 20.967, lon: -89.623, character: 'oldTown'},
    {name: 'Santa Ana', lat: 20.976, lon: -89.621, character: 'oldTown'},
    {name: 'García Ginerés', lat: 20.988, lon: -89.633, character: 'leafy'},
    {name: 'Itzimná', lat: 20.992, lon: -89.611, character: 'leafy'},
    {name: 'Altabrisa', lat: 21.018, lon: -89.585, character: 'towers'},
  ],
};
