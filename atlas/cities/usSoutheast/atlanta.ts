import type {CityDefinition} from '@veduta/atlas/listedCity';

export const atlanta: CityDefinition = {
  placeId: '4180439',
  name: {en: 'Atlanta'},
  terrain: ['hills'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['blueTram', 'bicycle'],
  landmarks: {
    bankOfAmericaPlaza: {lat: 33.771, lon: -84.386, name: {en: 'Bank of America Plaza'}},
    stateCapitol: {
      lat: 33.749,
      lon: -84.388,
      name: {en: 'Georgia State Capitol', es: 'Capitolio de Georgia', fr: 'Capitole de Géorgie', it: 'Campidoglio della Georgia', pt: 'Capitólio da Geórgia'},
    },
    foxTheatre: {lat: 33.773, lon: -84.386, name: {en: 'Fox Theatre', es: 'Teatro Fox'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 33.757, lon: -84.388, character: 'towers'},
    {name: 'Midtown', lat: 33.784, lon: -84.384, character: 'towers'},
    {name: 'Buckhead', lat: 33.84, lon: -84.38, character: 'towers'},
    {name: 'Old Fourth Ward', lat: 33.766, lon: -84.37, character: 'nightlife'},
    {name: 'Inman Park', lat: 33.757, lon: -84.359, character: 'leafy'},
    {name: 'Virginia-Highland', lat: 33.782, lon: -84.354, character: 'leafy'},
    {name: 'Little Five Points', lat: 33.765, lon: -84.349, character: 'nightlife'},
    {name: 'Grant Park', lat: 33.737, lon: -84.371, character: 'leafy'},
    {name: 'Sweet Auburn', lat: 33.755, lon: -84.376, character: 'oldTown'},
    {name: 'Cabbagetown', lat: 33.75, lon: -84.366, character: 'oldTown'},
    {name: 'West End', lat: 33.737, lon: -84.42, character: 'oldTown'},
    {name: 'East Atlanta', lat: 33.74, lon: -84.345, character: 'nightlife'},
  ],
};
