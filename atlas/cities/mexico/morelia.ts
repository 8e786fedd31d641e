import type {CityDefinition} from '@veduta/atlas/listedCity';

export const morelia: CityDefinition = {
  placeId: '3995402',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 19.702, lon: -101.192, name: {en: 'Morelia Cathedral', es: 'Catedral de Morelia'}},
  },
  neighborhoods: [
    {name: 'Centro Histórico', lat: 19.703, lon: -101.192, character: 'oldTown'},
    {name: 'Chapultepec', lat: 19.692, lon: -101.175, character: 'leafy'},
  ],
};
