import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saarbruecken: CityDefinition = {
  placeId: '2842647',
  terrain: ['river', 'hills'],
  houseKits: ['gruenderzeit'],
  landmarks: {
    ludwigskirche: {lat: 49.233, lon: 6.986, name: {en: 'Ludwigskirche'}},
  },
  neighborhoods: [
    {name: 'St. Johann', lat: 49.234, lon: 6.997, character: 'oldTown'},
    {name: 'Nauwieser Viertel', lat: 49.237, lon: 7.003, character: 'nightlife'},
    {name: 'St. Arnual', lat: 49.216, lon: 7.017, character: 'leafy'},
  ],
};
