import type {CityDefinition} from '@veduta/atlas/listedCity';

export const guadalajara: CityDefinition = {
  placeId: '4005539',
  name: {en: 'Guadalajara'},
  terrain: [],
  houseKits: ['latinColonial'],
  streetLife: ['yellowTaxi', 'bicycle'],
  landmarks: {
    cathedral: {
      lat: 20.677,
      lon: -103.347,
      name: {
        en: 'Guadalajara Cathedral',
        es: 'Catedral de Guadalajara',
        fr: 'Cathédrale de Guadalajara',
        de: 'Kathedrale von Guadalajara',
        it: 'Cattedrale di Guadalajara',
        pt: 'Catedral de Guadalajara',
      },
    },
    minerva: {lat: 20.674, lon: -103.389, name: {en: 'La Minerva'}},
    arches: {lat: 20.674, lon: -103.387, name: {en: 'Arches of Guadalajara', es: 'Arcos de Guadalajara', pt: 'Arcos de Guadalajara'}},
  },
  neighborhoods: [
    {name: 'Centro Histórico', lat: 20.677, lon: -103.347, character: 'oldTown'},
    {name: 'Colonia Americana', lat: 20.672, lon: -103.366, character: 'nightlife'},
    {name: 'Providencia', lat: 20.699, lon: -103.385, character: 'leafy'},
    {name: 'Chapalita', lat: 20.664, lon: -103.396, character: 'leafy'},
    {name: 'Analco', lat: 20.668, lon: -103.34, character: 'oldTown'},
    {name: 'Santa Teresita', lat: 20.684, lon: -103.368, character: 'oldTown'},
    {name: 'Mexicaltzingo', lat: 20.666, lon: -103.353, character: 'oldTown'},
    {name: 'Country Club', lat: 20.705, lon: -103.372, character: 'towers'},
    {name: 'Jardines del Bosque', lat: 20.662, lon: -103.384, character: 'leafy'},
  ],
};
