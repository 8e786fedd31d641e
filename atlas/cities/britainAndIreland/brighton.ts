import type {CityDefinition} from '@veduta/atlas/listedCity';

export const brighton: CityDefinition = {
  placeId: '2654710',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['british'],
  streetLife: ['doubleDeckerBus', 'sailboat'],
  landmarks: {
    royalPavilion: {lat: 50.822, lon: -0.138, name: {en: 'Royal Pavilion', es: 'Pabellón Real', fr: 'Pavillon royal', pt: 'Pavilhão Real'}},
    palacePier: {lat: 50.816, lon: -0.137, name: {en: 'Brighton Palace Pier'}},
    i360: {lat: 50.821, lon: -0.151, name: {en: 'Brighton i360'}},
  },
  neighborhoods: [
    {name: 'The Lanes', lat: 50.822, lon: -0.141, character: 'oldTown'},
    {name: 'North Laine', lat: 50.827, lon: -0.138, character: 'nightlife'},
    {name: 'Kemptown', lat: 50.819, lon: -0.122, character: 'waterfront'},
    {name: 'Preston Park', lat: 50.842, lon: -0.148, character: 'leafy'},
  ],
};
