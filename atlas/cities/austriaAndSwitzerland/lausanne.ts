import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lausanne: CityDefinition = {
  placeId: '2659994',
  terrain: ['lake', 'hills'],
  houseKits: ['centralEuropean'],
  streetLife: ['paddleSteamer', 'sailboat'],
  landmarks: {
    cathedral: {
      lat: 46.523,
      lon: 6.635,
      name: {
        en: 'Lausanne Cathedral',
        fr: 'Cathédrale de Lausanne',
        de: 'Kathedrale von Lausanne',
        es: 'Catedral de Lausana',
        pt: 'Catedral de Lausana',
        it: 'Cattedrale di Losanna',
      },
    },
  },
  neighborhoods: [
    {name: 'Cité', lat: 46.523, lon: 6.635, character: 'oldTown'},
    {name: 'Flon', lat: 46.521, lon: 6.628, character: 'nightlife'},
    {name: 'Ouchy', lat: 46.507, lon: 6.627, character: 'waterfront'},
  ],
};
