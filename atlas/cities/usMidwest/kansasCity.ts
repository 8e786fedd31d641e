import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kansasCity: CityDefinition = {
  placeId: '4393217',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    libertyMemorial: {lat: 39.081, lon: -94.586, name: {en: 'Liberty Memorial'}},
    nelsonAtkinsMuseum: {lat: 39.045, lon: -94.581, name: {en: 'Nelson-Atkins Museum'}},
    kauffmanCenter: {lat: 39.094, lon: -94.587, name: {en: 'Kauffman Center'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 39.1, lon: -94.583, character: 'towers'},
    {name: 'Crossroads', lat: 39.09, lon: -94.582, character: 'nightlife'},
    {name: 'River Market', lat: 39.109, lon: -94.582, character: 'oldTown'},
    {name: 'Brookside', lat: 39.015, lon: -94.59, character: 'leafy'},
  ],
};
