import type {CityDefinition} from '@veduta/atlas/listedCity';

export const houston: CityDefinition = {
  placeId: '4699066',
  name: {en: 'Houston'},
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['bicycle'],
  landmarks: {
    spaceCenter: {
      lat: 29.552,
      lon: -95.098,
      name: {en: 'Space Center Houston', es: 'Centro Espacial de Houston', fr: 'Centre spatial de Houston', it: 'Centro spaziale di Houston', pt: 'Centro Espacial de Houston'},
    },
    astrodome: {lat: 29.685, lon: -95.408, name: {en: 'Astrodome'}},
    williamsTower: {lat: 29.737, lon: -95.461, name: {en: 'Williams Tower', es: 'Torre Williams'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 29.758, lon: -95.365, character: 'towers'},
    {name: 'Montrose', lat: 29.744, lon: -95.391, character: 'nightlife'},
    {name: 'The Heights', lat: 29.798, lon: -95.398, character: 'oldTown'},
    {name: 'Midtown', lat: 29.741, lon: -95.377, character: 'nightlife'},
    {name: 'Museum District', lat: 29.725, lon: -95.387, character: 'leafy'},
    {name: 'Uptown', lat: 29.746, lon: -95.462, character: 'towers'},
    {name: 'River Oaks', lat: 29.752, lon: -95.425, character: 'leafy'},
    {name: 'Texas Medical Center', lat: 29.708, lon: -95.399, character: 'towers'},
    {name: 'EaDo', lat: 29.749, lon: -95.351, character: 'nightlife'},
    {name: 'Rice Village', lat: 29.717, lon: -95.416, character: 'leafy'},
    {name: 'Old Sixth Ward', lat: 29.766, lon: -95.379, character: 'oldTown'},
  ],
};
