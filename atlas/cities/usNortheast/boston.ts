import type {CityDefinition} from '@veduta/atlas/listedCity';

export const boston: CityDefinition = {
  placeId: '4930956',
  name: {en: 'Boston'},
  terrain: ['coast', 'river'],
  houseKits: ['brownstone', 'highRise'],
  streetLife: ['greenTram', 'sailboat', 'ferry'],
  landmarks: {
    fenwayPark: {lat: 42.346, lon: -71.098, name: {en: 'Fenway Park'}},
    stateHouse: {lat: 42.359, lon: -71.064, name: {en: 'Massachusetts State House', es: 'Casa del Estado de Massachusetts', fr: 'Capitole du Massachusetts'}},
    zakimBridge: {lat: 42.369, lon: -71.063, name: {en: 'Zakim Bridge', es: 'Puente Zakim', fr: 'Pont Zakim', it: 'Ponte Zakim', pt: 'Ponte Zakim'}},
  },
  neighborhoods: [
    {name: 'Beacon Hill', lat: 42.359, lon: -71.068, character: 'oldTown'},
    {name: 'Back Bay', lat: 42.35, lon: -71.081, character: 'oldTown'},
    {name: 'North End', lat: 42.365, lon: -71.054, character: 'oldTown'},
    {name: 'South End', lat: 42.341, lon: -71.073, character: 'leafy'},
    {name: 'Financial District', lat: 42.356, lon: -71.055, character: 'towers'},
    {name: 'Seaport', lat: 42.35, lon: -71.043, character: 'waterfront'},
    {name: 'Fenway', lat: 42.344, lon: -71.097, character: 'nightlife'},
    {name: 'Charlestown', lat: 42.378, lon: -71.062, character: 'oldTown'},
    {name: 'South Boston', lat: 42.334, lon: -71.046, character: 'waterfront'},
    {name: 'East Boston', lat: 42.375, lon: -71.036, character: 'waterfront'},
    {name: 'Allston', lat: 42.355, lon: -71.132, character: 'nightlife'},
    {name: 'Jamaica Plain', lat: 42.31, lon: -71.114, character: 'leafy'},
  ],
};
