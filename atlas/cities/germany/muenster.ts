import type {CityDefinition} from '@veduta/atlas/listedCity';

export const muenster: CityDefinition = {
  placeId: '2867543',
  terrain: ['lake'],
  houseKits: ['lowCountries'],
  streetLife: ['bicycle'],
  landmarks: {
    prinzipalmarkt: {lat: 51.963, lon: 7.629, name: {en: 'Prinzipalmarkt and St Lambert’s', de: 'Prinzipalmarkt und Lambertikirche'}},
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 51.962, lon: 7.628, character: 'oldTown'},
    {name: 'Kreuzviertel', lat: 51.971, lon: 7.62, character: 'leafy'},
    {name: 'Hafen', lat: 51.951, lon: 7.642, character: 'nightlife'},
  ],
};
