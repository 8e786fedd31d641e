import type {CityDefinition} from '@veduta/atlas/listedCity';

export const genoa: CityDefinition = {
  placeId: '3176219',
  terrain: ['coast', 'mountains'],
  houseKits: ['mediterranean'],
  streetLife: ['scooter', 'ferry', 'sailboat'],
  landmarks: {
    lanterna: {
      lat: 44.405,
      lon: 8.905,
      name: {en: 'Lighthouse of Genoa', it: 'Lanterna di Genova', es: 'Faro de Génova', fr: 'Lanterne de Gênes', de: 'Leuchtturm von Genua', pt: 'Farol de Gênova'},
    },
    cathedral: {
      lat: 44.408,
      lon: 8.932,
      name: {en: 'Genoa Cathedral', it: 'Cattedrale di San Lorenzo', es: 'Catedral de Génova', fr: 'Cathédrale de Gênes', de: 'Kathedrale von Genua', pt: 'Catedral de Gênova'},
    },
  },
  neighborhoods: [
    {name: 'Centro Storico', lat: 44.408, lon: 8.931, character: 'oldTown'},
    {name: 'Porto Antico', lat: 44.41, lon: 8.925, character: 'waterfront'},
    {name: 'Albaro', lat: 44.398, lon: 8.963, character: 'leafy'},
  ],
};
