import type {ListedCity} from '@veduta/atlas/listedCity';

export const vancouver: ListedCity = {
  id: 'vancouver',
  placeId: '6173331',
  name: {en: 'Vancouver'},
  country: 'CA',
  terrain: {coast: true, river: false, lake: false, relief: 'mountains'},
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['ferry', 'sailboat', 'bicycle'],
  landmarks: [
    {id: 'vancouver/canadaPlace', name: {en: 'Canada Place', fr: 'Place du Canada'}},
    {id: 'vancouver/lionsGateBridge', name: {en: 'Lions Gate Bridge', es: 'Puente Lions Gate', fr: 'Pont Lions Gate', it: 'Ponte Lions Gate', pt: 'Ponte Lions Gate'}},
    {id: 'vancouver/scienceWorld', name: {en: 'Science World'}},
  ],
  neighborhoods: [
    {name: 'Downtown', lat: 49.282, lon: -123.12, character: 'towers'},
    {name: 'Gastown', lat: 49.283, lon: -123.106, character: 'oldTown'},
    {name: 'Yaletown', lat: 49.275, lon: -123.122, character: 'towers'},
    {name: 'Kitsilano', lat: 49.268, lon: -123.163, character: 'waterfront'},
    {name: 'West End', lat: 49.286, lon: -123.135, character: 'leafy'},
    {name: 'Granville Island', lat: 49.271, lon: -123.134, character: 'waterfront'},
    {name: 'Coal Harbour', lat: 49.29, lon: -123.124, character: 'waterfront'},
    {name: 'Chinatown', lat: 49.279, lon: -123.099, character: 'oldTown'},
    {name: 'Mount Pleasant', lat: 49.263, lon: -123.101, character: 'nightlife'},
    {name: 'Commercial Drive', lat: 49.27, lon: -123.07, character: 'nightlife'},
    {name: 'Shaughnessy', lat: 49.247, lon: -123.139, character: 'leafy'},
    {name: 'Kerrisdale', lat: 49.234, lon: -123.157, character: 'leafy'},
  ],
};
