import type {CityDefinition} from '@veduta/atlas/listedCity';

export const denver: CityDefinition = {
  placeId: '5419384',
  name: {en: 'Denver'},
  terrain: ['mountains'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['bicycle'],
  landmarks: {
    stateCapitol: {
      lat: 39.739,
      lon: -104.985,
      name: {en: 'Colorado State Capitol', es: 'Capitolio de Colorado', fr: 'Capitole du Colorado', it: 'Campidoglio del Colorado', pt: 'Capitólio do Colorado'},
    },
    unionStation: {lat: 39.753, lon: -105, name: {en: 'Union Station'}},
    blueBear: {
      lat: 39.744,
      lon: -104.995,
      name: {en: 'Big Blue Bear', es: 'Gran Oso Azul', fr: 'Grand Ours bleu', de: 'Großer Blauer Bär', it: 'Grande Orso Blu', pt: 'Grande Urso Azul'},
    },
  },
  neighborhoods: [
    {name: 'Downtown', lat: 39.745, lon: -104.991, character: 'towers'},
    {name: 'LoDo', lat: 39.752, lon: -104.999, character: 'oldTown'},
    {name: 'Capitol Hill', lat: 39.733, lon: -104.98, character: 'oldTown'},
    {name: 'RiNo', lat: 39.766, lon: -104.98, character: 'nightlife'},
    {name: 'Cherry Creek', lat: 39.719, lon: -104.951, character: 'leafy'},
    {name: 'Highland', lat: 39.762, lon: -105.012, character: 'nightlife'},
    {name: 'Washington Park', lat: 39.7, lon: -104.968, character: 'leafy'},
    {name: 'Five Points', lat: 39.755, lon: -104.978, character: 'oldTown'},
    {name: 'City Park', lat: 39.747, lon: -104.95, character: 'leafy'},
    {name: 'Baker', lat: 39.716, lon: -104.993, character: 'nightlife'},
    {name: 'Sloan’s Lake', lat: 39.752, lon: -105.043, character: 'waterfront'},
  ],
};
