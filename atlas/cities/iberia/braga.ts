import type {CityDefinition} from '@veduta/atlas/listedCity';

export const braga: CityDefinition = {
  placeId: '2742032',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    bomJesus: {lat: 41.555, lon: -8.377, name: {en: 'Bom Jesus do Monte'}},
  },
  neighborhoods: [
    {name: 'Sé', lat: 41.55, lon: -8.428, character: 'oldTown'},
    {name: 'Tenões', lat: 41.556, lon: -8.388, character: 'leafy'},
  ],
};
