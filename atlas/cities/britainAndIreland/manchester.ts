import type {CityDefinition} from '@veduta/atlas/listedCity';

export const manchester: CityDefinition = {
  placeId: '2643123',
  name: {en: 'Manchester', es: 'Mánchester'},
  terrain: [],
  houseKits: ['british', 'highRise'],
  streetLife: ['yellowTram', 'blackTaxi', 'bicycle'],
  landmarks: {
    townHall: {
      lat: 53.479,
      lon: -2.244,
      name: {en: 'Manchester Town Hall', es: 'Ayuntamiento de Mánchester', fr: 'Hôtel de ville de Manchester', de: 'Rathaus von Manchester', it: 'Municipio di Manchester'},
    },
    beethamTower: {lat: 53.475, lon: -2.25, name: {en: 'Beetham Tower', es: 'Torre Beetham'}},
    centralLibrary: {
      lat: 53.478,
      lon: -2.245,
      name: {en: 'Central Library', es: 'Biblioteca Central', fr: 'Bibliothèque centrale', de: 'Zentralbibliothek', it: 'Biblioteca centrale', pt: 'Biblioteca Central'},
    },
  },
  neighborhoods: [
    {name: 'Northern Quarter', lat: 53.484, lon: -2.235, character: 'nightlife'},
    {name: 'Ancoats', lat: 53.485, lon: -2.226, character: 'oldTown'},
    {name: 'Spinningfields', lat: 53.48, lon: -2.253, character: 'towers'},
    {name: 'Castlefield', lat: 53.475, lon: -2.256, character: 'waterfront'},
    {name: 'Gay Village', lat: 53.477, lon: -2.236, character: 'nightlife'},
    {name: 'Rusholme', lat: 53.454, lon: -2.224, character: 'nightlife'},
    {name: 'Fallowfield', lat: 53.442, lon: -2.219, character: 'nightlife'},
    {name: 'Didsbury', lat: 53.417, lon: -2.231, character: 'leafy'},
    {name: 'Chorlton', lat: 53.442, lon: -2.277, character: 'leafy'},
    {name: 'Whalley Range', lat: 53.452, lon: -2.259, character: 'leafy'},
  ],
};
