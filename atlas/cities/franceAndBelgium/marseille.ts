import type {CityDefinition} from '@veduta/atlas/listedCity';

export const marseille: CityDefinition = {
  placeId: '2995469',
  terrain: ['coast', 'hills'],
  houseKits: ['mediterranean', 'haussmann'],
  streetLife: ['sailboat', 'ferry', 'scooter'],
  landmarks: {
    notreDameDeLaGarde: {lat: 43.284, lon: 5.371, name: {en: 'Notre-Dame de la Garde'}},
    majorCathedral: {
      lat: 43.3,
      lon: 5.365,
      name: {
        en: 'Marseille Cathedral',
        fr: 'Cathédrale de la Major',
        es: 'Catedral de Marsella',
        de: 'Kathedrale von Marseille',
        it: 'Cattedrale di Marsiglia',
        pt: 'Catedral de Marselha',
      },
    },
  },
  neighborhoods: [
    {name: 'Vieux-Port', lat: 43.295, lon: 5.374, character: 'waterfront'},
    {name: 'Le Panier', lat: 43.299, lon: 5.367, character: 'oldTown'},
    {name: 'Cours Julien', lat: 43.293, lon: 5.384, character: 'nightlife'},
    {name: 'La Joliette', lat: 43.306, lon: 5.366, character: 'towers'},
    {name: 'Périer', lat: 43.277, lon: 5.383, character: 'leafy'},
  ],
};
