import type {CityDefinition} from '@veduta/atlas/listedCity';

export const valencia: CityDefinition = {
  placeId: '2509954',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['ensanche', 'mediterranean'],
  streetLife: ['bicycle', 'scooter', 'sailboat'],
  landmarks: {
    cityOfArtsAndSciences: {
      lat: 39.456,
      lon: -0.354,
      name: {
        en: 'City of Arts and Sciences',
        es: 'Ciudad de las Artes y las Ciencias',
        fr: 'Cité des arts et des sciences',
        de: 'Stadt der Künste und Wissenschaften',
        it: 'Città delle Arti e delle Scienze',
        pt: 'Cidade das Artes e das Ciências',
      },
    },
    micalet: {
      lat: 39.475,
      lon: -0.376,
      name: {
        en: 'Valencia Cathedral and El Micalet',
        es: 'Catedral y Miguelete',
        fr: 'Cathédrale de Valence',
        de: 'Kathedrale von Valencia',
        it: 'Cattedrale di Valencia',
        pt: 'Catedral de Valência',
      },
    },
    serranosTowers: {
      lat: 39.479,
      lon: -0.376,
      name: {en: 'Serranos Towers', es: 'Torres de Serranos', pt: 'Torres de Serranos', de: 'Torres de Serranos', fr: 'Tours de Serranos', it: 'Torri di Serranos'},
    },
  },
  neighborhoods: [
    {name: 'Ciutat Vella', lat: 39.475, lon: -0.377, character: 'oldTown'},
    {name: 'Russafa', lat: 39.462, lon: -0.373, character: 'nightlife'},
    {name: 'El Cabanyal', lat: 39.47, lon: -0.329, character: 'waterfront'},
    {name: 'Pla del Real', lat: 39.477, lon: -0.361, character: 'leafy'},
    {name: 'Penya-roja', lat: 39.459, lon: -0.348, character: 'towers'},
  ],
};
