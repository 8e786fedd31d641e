import type {CityDefinition} from '@veduta/atlas/listedCity';

export const amiens: CityDefinition = {
  placeId: '3037854',
  terrain: ['river'],
  houseKits: ['lowCountries'],
  landmarks: {
    cathedral: {
      lat: 49.895,
      lon: 2.302,
      name: {en: 'Amiens Cathedral', fr: 'Cathédrale d’Amiens', de: 'Kathedrale von Amiens', es: 'Catedral de Amiens', pt: 'Catedral de Amiens', it: 'Cattedrale di Amiens'},
    },
  },
  neighborhoods: [
    {name: 'Centre', lat: 49.893, lon: 2.298, character: 'oldTown'},
    {name: 'Saint-Leu', lat: 49.898, lon: 2.303, character: 'waterfront'},
    {name: 'Henriville', lat: 49.883, lon: 2.299, character: 'leafy'},
  ],
};
