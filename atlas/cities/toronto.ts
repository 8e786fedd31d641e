import type {ListedCity} from '@veduta/atlas/listedCity';

export const toronto: ListedCity = {
  id: 'toronto',
  placeId: '6167865',
  name: {en: 'Toronto'},
  country: 'CA',
  terrain: {coast: false, river: false, lake: true, relief: 'flat'},
  houseKits: ['brownstone', 'highRise'],
  streetLife: ['redTram', 'ferry', 'sailboat'],
  landmarks: [
    {id: 'toronto/cnTower', name: {en: 'CN Tower', es: 'Torre CN', fr: 'Tour CN', pt: 'Torre CN'}},
    {
      id: 'toronto/cityHall',
      name: {
        en: 'Toronto City Hall',
        es: 'Ayuntamiento de Toronto',
        fr: 'Hôtel de ville de Toronto',
        de: 'Rathaus von Toronto',
        it: 'Municipio di Toronto',
        pt: 'Prefeitura de Toronto',
      },
    },
    {id: 'toronto/casaLoma', name: {en: 'Casa Loma'}},
  ],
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
