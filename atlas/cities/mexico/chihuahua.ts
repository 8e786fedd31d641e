import type {CityDefinition} from '@veduta/atlas/listedCity';

export const chihuahua: CityDefinition = {
  placeId: '4014338',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 28.636, lon: -106.077, name: {en: 'Chihuahua Cathedral', es: 'Catedral de Chihuahua'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: 28.636, lon: -106.076, character: 'oldTown'},
    {name: 'San Felipe', lat: 28.65, lon: -106.092, character: 'leafy'},
  ],
};
