import type {CityDefinition} from '@veduta/atlas/listedCity';

export const catania: CityDefinition = {
  placeId: '2525068',
  terrain: ['coast', 'hills'],
  houseKits: ['mediterranean'],
  streetLife: ['scooter'],
  landmarks: {
    cathedral: {
      lat: 37.502,
      lon: 15.088,
      name: {
        en: 'Catania Cathedral',
        it: 'Cattedrale di Sant’Agata',
        es: 'Catedral de Catania',
        fr: 'Cathédrale de Catane',
        de: 'Kathedrale von Catania',
        pt: 'Catedral de Catânia',
      },
    },
    etna: {lat: 37.751, lon: 14.994, name: {en: 'Mount Etna', it: 'Etna', es: 'Etna', fr: 'Etna', pt: 'Etna', de: 'Ätna'}},
  },
  neighborhoods: [
    {name: 'Centro Storico', lat: 37.503, lon: 15.087, character: 'oldTown'},
    {name: 'Ognina', lat: 37.53, lon: 15.113, character: 'waterfront'},
    {name: 'Borgo', lat: 37.519, lon: 15.083, character: 'leafy'},
  ],
};
