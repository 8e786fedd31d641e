import type {CityDefinition} from '@veduta/atlas/listedCity';

export const vancouver: CityDefinition = {
  placeId: '6173331',
  name: {en: 'Vancouver'},
  terrain: ['coast', 'mountains'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['ferry', 'sailboat', 'bicycle'],
  landmarks: {
    canadaPlace: {lat: 49.289, lon: -123.111, name: {en: 'Canada Place', fr: 'Place du Canada'}},
    lionsGateBridge: {lat: 49.315, lon: -123.138, name: {en: 'Lions Gate Bridge', es: 'Puente Lions Gate', fr: 'Pont Lions Gate', it: 'Ponte Lions Gate', pt: 'Ponte Lions Gate'}},
    scienceWorld: {lat: 49.273, lon: -123.104, name: {en: 'Science World'}},
  },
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
