import type {CityDefinition} from '@veduta/atlas/listedCity';

export const palma: CityDefinition = {
  placeId: '2512989',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['mediterranean', 'ensanche'],
  streetLife: ['sailboat', 'ferry'],
  landmarks: {
    cathedral: {
      lat: 39.567,
      lon: 2.648,
      name: {en: 'Palma Cathedral', es: 'Catedral de Mallorca', fr: 'Cathédrale de Palma', de: 'Kathedrale La Seu', it: 'Cattedrale di Palma', pt: 'Catedral de Palma'},
    },
    bellverCastle: {
      lat: 39.564,
      lon: 2.619,
      name: {en: 'Bellver Castle', es: 'Castillo de Bellver', fr: 'Château de Bellver', de: 'Castell de Bellver', it: 'Castello di Bellver', pt: 'Castelo de Bellver'},
    },
  },
  neighborhoods: [
    {name: 'Casc Antic', lat: 39.57, lon: 2.651, character: 'oldTown'},
    {name: 'Santa Catalina', lat: 39.571, lon: 2.637, character: 'nightlife'},
    {name: 'Portixol', lat: 39.561, lon: 2.671, character: 'waterfront'},
    {name: 'El Terreno', lat: 39.563, lon: 2.625, character: 'leafy'},
  ],
};
