import type {CityDefinition} from '@veduta/atlas/listedCity';

export const nuremberg: CityDefinition = {
  placeId: '2861650',
  terrain: ['river'],
  houseKits: ['centralEuropean'],
  streetLife: ['redTram'],
  landmarks: {
    imperialCastle: {
      lat: 49.458,
      lon: 11.076,
      name: {en: 'Nuremberg Castle', de: 'Kaiserburg', es: 'Castillo de Núremberg', fr: 'Château de Nuremberg', it: 'Castello di Norimberga', pt: 'Castelo de Nuremberg'},
    },
    frauenkirche: {lat: 49.454, lon: 11.078, name: {en: 'Frauenkirche and Schöner Brunnen', de: 'Frauenkirche und Schöner Brunnen'}},
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 49.454, lon: 11.077, character: 'oldTown'},
    {name: 'Gostenhof', lat: 49.449, lon: 11.055, character: 'nightlife'},
    {name: 'St. Johannis', lat: 49.461, lon: 11.061, character: 'leafy'},
    {name: 'Wöhrd', lat: 49.455, lon: 11.097, character: 'waterfront'},
  ],
};
