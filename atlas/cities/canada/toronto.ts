import type {CityDefinition} from '@veduta/atlas/listedCity';

export const toronto: CityDefinition = {
  placeId: '6167865',
  name: {en: 'Toronto'},
  terrain: ['lake'],
  houseKits: ['brownstone', 'highRise'],
  streetLife: ['redTram', 'ferry', 'sailboat'],
  landmarks: {
    cnTower: {lat: 43.643, lon: -79.387, name: {en: 'CN Tower', es: 'Torre CN', fr: 'Tour CN', pt: 'Torre CN'}},
    cityHall: {
      lat: 43.653,
      lon: -79.384,
      name: {
        en: 'Toronto City Hall',
        es: 'Ayuntamiento de Toronto',
        fr: 'Hôtel de ville de Toronto',
        de: 'Rathaus von Toronto',
        it: 'Municipio di Toronto',
        pt: 'Prefeitura de Toronto',
      },
    },
    casaLoma: {lat: 43.678, lon: -79.409, name: {en: 'Casa Loma'}},
    rogersCentre: {lat: 43.641, lon: -79.389, name: {en: 'Rogers Centre'}},
    gooderhamBuilding: {lat: 43.648, lon: -79.374, name: {en: 'Gooderham Building'}},
    royalOntarioMuseum: {lat: 43.668, lon: -79.395, name: {en: 'Royal Ontario Museum', fr: 'Musée royal de l’Ontario', es: 'Museo Real de Ontario'}},
  },
  neighborhoods: [
    {name: 'Financial District', lat: 43.648, lon: -79.381, character: 'towers'},
    {name: 'Entertainment District', lat: 43.647, lon: -79.391, character: 'nightlife'},
    {name: 'Harbourfront', lat: 43.639, lon: -79.382, character: 'waterfront'},
    {name: 'Distillery District', lat: 43.65, lon: -79.359, character: 'oldTown'},
    {name: 'Kensington Market', lat: 43.655, lon: -79.401, character: 'oldTown'},
    {name: 'Yorkville', lat: 43.671, lon: -79.393, character: 'towers'},
    {name: 'The Annex', lat: 43.67, lon: -79.406, character: 'leafy'},
    {name: 'Cabbagetown', lat: 43.667, lon: -79.366, character: 'oldTown'},
    {name: 'Rosedale', lat: 43.681, lon: -79.379, character: 'leafy'},
    {name: 'Little Italy', lat: 43.655, lon: -79.415, character: 'nightlife'},
    {name: 'The Beaches', lat: 43.67, lon: -79.298, character: 'waterfront'},
    {name: 'Leslieville', lat: 43.663, lon: -79.333, character: 'leafy'},
    {name: 'Roncesvalles', lat: 43.646, lon: -79.449, character: 'leafy'},
  ],
};
