import type {CityDefinition} from '@veduta/atlas/listedCity';

export const zurich: CityDefinition = {
  placeId: '2657896',
  name: {en: 'Zurich', es: 'Zúrich', de: 'Zürich', it: 'Zurigo', pt: 'Zurique'},
  terrain: ['river', 'lake', 'hills'],
  houseKits: ['centralEuropean'],
  streetLife: ['blueTram', 'paddleSteamer', 'sailboat', 'bicycle'],
  landmarks: {
    grossmuenster: {lat: 47.37, lon: 8.544, name: {en: 'Grossmünster'}},
    fraumuenster: {lat: 47.37, lon: 8.541, name: {en: 'Fraumünster'}},
    stPeter: {
      lat: 47.371,
      lon: 8.541,
      name: {en: 'St. Peter’s Church', es: 'Iglesia de San Pedro', fr: 'Église Saint-Pierre', de: 'Kirche St. Peter', it: 'Chiesa di San Pietro', pt: 'Igreja de São Pedro'},
    },
  },
  neighborhoods: [
    {name: 'Niederdorf', lat: 47.374, lon: 8.545, character: 'oldTown'},
    {name: 'Lindenhof', lat: 47.372, lon: 8.539, character: 'oldTown'},
    {name: 'Langstrasse', lat: 47.378, lon: 8.527, character: 'nightlife'},
    {name: 'Zürich-West', lat: 47.389, lon: 8.516, character: 'towers'},
    {name: 'Seefeld', lat: 47.357, lon: 8.554, character: 'waterfront'},
    {name: 'Enge', lat: 47.362, lon: 8.531, character: 'waterfront'},
    {name: 'Wollishofen', lat: 47.342, lon: 8.531, character: 'waterfront'},
    {name: 'Hottingen', lat: 47.37, lon: 8.562, character: 'leafy'},
    {name: 'Fluntern', lat: 47.379, lon: 8.561, character: 'leafy'},
    {name: 'Wipkingen', lat: 47.394, lon: 8.526, character: 'leafy'},
    {name: 'Oerlikon', lat: 47.41, lon: 8.545, character: 'towers'},
  ],
};
