import type {CityDefinition} from '@veduta/atlas/listedCity';

export const stPetersburgFlorida: CityDefinition = {
  placeId: '4171563',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['northAmerican'],
  streetLife: ['sailboat'],
  landmarks: {
    sunshineSkyway: {lat: 27.62, lon: -82.656, name: {en: 'Sunshine Skyway Bridge'}},
    daliMuseum: {lat: 27.766, lon: -82.632, name: {en: 'Dalí Museum', es: 'Museo Dalí'}},
    donCesar: {lat: 27.709, lon: -82.737, name: {en: 'The Don CeSar'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 27.772, lon: -82.637, character: 'towers'},
    {name: 'Old Northeast', lat: 27.786, lon: -82.631, character: 'leafy'},
    {name: 'Grand Central', lat: 27.771, lon: -82.665, character: 'nightlife'},
    {name: 'Snell Isle', lat: 27.797, lon: -82.618, character: 'waterfront'},
  ],
};
