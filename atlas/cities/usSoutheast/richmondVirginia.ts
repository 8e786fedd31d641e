import type {CityDefinition} from '@veduta/atlas/listedCity';

export const richmondVirginia: CityDefinition = {
  placeId: '4781708',
  terrain: ['river', 'hills'],
  houseKits: ['brownstone', 'highRise'],
  landmarks: {
    stateCapitol: {lat: 37.539, lon: -77.434, name: {en: 'Virginia State Capitol', es: 'Capitolio de Virginia'}},
    mainStreetStation: {lat: 37.534, lon: -77.429, name: {en: 'Main Street Station'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 37.54, lon: -77.436, character: 'towers'},
    {name: 'Shockoe Bottom', lat: 37.533, lon: -77.427, character: 'nightlife'},
    {name: 'The Fan', lat: 37.552, lon: -77.463, character: 'leafy'},
    {name: 'Church Hill', lat: 37.531, lon: -77.416, character: 'oldTown'},
  ],
};
