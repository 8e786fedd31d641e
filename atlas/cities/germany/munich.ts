import type {CityDefinition} from '@veduta/atlas/listedCity';

export const munich: CityDefinition = {
  placeId: '2867714',
  name: {en: 'Munich', es: 'Múnich', de: 'München', it: 'Monaco di Baviera', pt: 'Munique'},
  terrain: ['river'],
  houseKits: ['centralEuropean', 'gruenderzeit'],
  streetLife: ['blueTram', 'bicycle'],
  landmarks: {
    frauenkirche: {lat: 48.139, lon: 11.574, name: {en: 'Frauenkirche'}},
    newTownHall: {
      lat: 48.138,
      lon: 11.576,
      name: {en: 'New Town Hall', es: 'Nuevo Ayuntamiento', fr: 'Nouvel hôtel de ville', de: 'Neues Rathaus', it: 'Nuovo Municipio', pt: 'Nova Prefeitura'},
    },
    olympicPark: {
      lat: 48.173,
      lon: 11.552,
      name: {en: 'Olympic Park', es: 'Parque Olímpico', fr: 'Parc olympique', de: 'Olympiapark', it: 'Parco Olimpico', pt: 'Parque Olímpico'},
    },
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 48.137, lon: 11.576, character: 'oldTown'},
    {name: 'Maxvorstadt', lat: 48.15, lon: 11.568, character: 'oldTown'},
    {name: 'Schwabing', lat: 48.163, lon: 11.586, character: 'nightlife'},
    {name: 'Glockenbachviertel', lat: 48.128, lon: 11.57, character: 'nightlife'},
    {name: 'Haidhausen', lat: 48.131, lon: 11.598, character: 'oldTown'},
    {name: 'Lehel', lat: 48.141, lon: 11.589, character: 'leafy'},
    {name: 'Au', lat: 48.124, lon: 11.583, character: 'waterfront'},
    {name: 'Bogenhausen', lat: 48.149, lon: 11.613, character: 'leafy'},
    {name: 'Neuhausen', lat: 48.154, lon: 11.534, character: 'leafy'},
    {name: 'Nymphenburg', lat: 48.159, lon: 11.509, character: 'leafy'},
    {name: 'Thalkirchen', lat: 48.101, lon: 11.546, character: 'waterfront'},
    {name: 'Arabellapark', lat: 48.153, lon: 11.621, character: 'towers'},
  ],
};
