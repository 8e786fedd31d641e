import type {CityDefinition} from '@veduta/atlas/listedCity';

export const metz: CityDefinition = {
  placeId: '2994160',
  terrain: ['river'],
  houseKits: ['haussmann'],
  landmarks: {
    cathedral: {
      lat: 49.12,
      lon: 6.175,
      name: {en: 'Metz Cathedral', fr: 'Cathédrale de Metz', es: 'Catedral de Metz', pt: 'Catedral de Metz', de: 'Kathedrale von Metz', it: 'Cattedrale di Metz'},
    },
    templeNeuf: {lat: 49.121, lon: 6.172, name: {en: 'Temple Neuf'}},
  },
  neighborhoods: [
    {name: 'Centre', lat: 49.118, lon: 6.176, character: 'oldTown'},
    {name: 'Les Îles', lat: 49.123, lon: 6.168, character: 'waterfront'},
    {name: 'Queuleu', lat: 49.103, lon: 6.195, character: 'leafy'},
  ],
};
