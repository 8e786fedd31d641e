import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hamburg: CityDefinition = {
  placeId: '2911298',
  name: {en: 'Hamburg', es: 'Hamburgo', fr: 'Hambourg', it: 'Amburgo', pt: 'Hamburgo'},
  terrain: ['river', 'lake'],
  houseKits: ['lowCountries', 'gruenderzeit'],
  streetLife: ['ferry', 'sailboat', 'tourBoat', 'bicycle'],
  landmarks: {
    elbphilharmonie: {lat: 53.541, lon: 9.984, name: {en: 'Elbphilharmonie', es: 'Filarmónica del Elba', fr: 'Philharmonie de l’Elbe', pt: 'Filarmônica do Elba'}},
    stMichaelsChurch: {
      lat: 53.548,
      lon: 9.979,
      name: {en: 'St. Michael’s Church', es: 'Iglesia de San Miguel', fr: 'Église Saint-Michel', de: 'Michel', it: 'Chiesa di San Michele', pt: 'Igreja de São Miguel'},
    },
    speicherstadt: {lat: 53.545, lon: 9.995, name: {en: 'Speicherstadt'}},
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 53.55, lon: 9.997, character: 'oldTown'},
    {name: 'Neustadt', lat: 53.552, lon: 9.982, character: 'oldTown'},
    {name: 'HafenCity', lat: 53.541, lon: 9.999, character: 'waterfront'},
    {name: 'St. Pauli', lat: 53.551, lon: 9.964, character: 'nightlife'},
    {name: 'Sternschanze', lat: 53.562, lon: 9.964, character: 'nightlife'},
    {name: 'St. Georg', lat: 53.557, lon: 10.013, character: 'nightlife'},
    {name: 'Ottensen', lat: 53.552, lon: 9.925, character: 'oldTown'},
    {name: 'Eimsbüttel', lat: 53.575, lon: 9.953, character: 'leafy'},
    {name: 'Eppendorf', lat: 53.591, lon: 9.985, character: 'leafy'},
    {name: 'Winterhude', lat: 53.593, lon: 10.01, character: 'leafy'},
    {name: 'Uhlenhorst', lat: 53.572, lon: 10.019, character: 'waterfront'},
    {name: 'Blankenese', lat: 53.559, lon: 9.811, character: 'waterfront'},
  ],
};
