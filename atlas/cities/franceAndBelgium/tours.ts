import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tours: CityDefinition = {
  placeId: '2972191',
  terrain: ['river'],
  houseKits: ['haussmann'],
  landmarks: {
    cathedral: {
      lat: 47.396,
      lon: 0.694,
      name: {en: 'Tours Cathedral', fr: 'Cathédrale Saint-Gatien', de: 'Kathedrale von Tours', es: 'Catedral de Tours', pt: 'Catedral de Tours', it: 'Cattedrale di Tours'},
    },
  },
  neighborhoods: [
    {name: 'Vieux-Tours', lat: 47.394, lon: 0.682, character: 'oldTown'},
    {name: 'Prébendes', lat: 47.384, lon: 0.685, character: 'leafy'},
  ],
};
