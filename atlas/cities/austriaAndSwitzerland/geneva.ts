import type {CityDefinition} from '@veduta/atlas/listedCity';

export const geneva: CityDefinition = {
  placeId: '2660646',
  terrain: ['lake', 'river', 'mountains'],
  houseKits: ['haussmann'],
  streetLife: ['paddleSteamer', 'sailboat'],
  landmarks: {
    jetDEau: {lat: 46.207, lon: 6.156, name: {en: 'Jet d’Eau'}},
    stPierreCathedral: {
      lat: 46.201,
      lon: 6.149,
      name: {
        en: 'St Pierre Cathedral',
        fr: 'Cathédrale Saint-Pierre',
        de: 'Kathedrale St. Peter',
        es: 'Catedral de San Pedro',
        it: 'Cattedrale di San Pietro',
        pt: 'Catedral de São Pedro',
      },
    },
  },
  neighborhoods: [
    {name: 'Vieille-Ville', lat: 46.201, lon: 6.147, character: 'oldTown'},
    {name: 'Pâquis', lat: 46.212, lon: 6.149, character: 'nightlife'},
    {name: 'Eaux-Vives', lat: 46.204, lon: 6.16, character: 'waterfront'},
    {name: 'Champel', lat: 46.192, lon: 6.155, character: 'leafy'},
  ],
};
