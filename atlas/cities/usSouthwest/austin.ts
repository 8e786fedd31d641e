import type {CityDefinition} from '@veduta/atlas/listedCity';

export const austin: CityDefinition = {
  placeId: '4671654',
  name: {en: 'Austin'},
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['bicycle', 'scooter', 'tourBoat'],
  landmarks: {
    stateCapitol: {
      lat: 30.275,
      lon: -97.74,
      name: {en: 'Texas State Capitol', es: 'Capitolio de Texas', fr: 'Capitole du Texas', it: 'Campidoglio del Texas', pt: 'Capitólio do Texas'},
    },
    universityTower: {lat: 30.286, lon: -97.739, name: {en: 'UT Tower', es: 'Torre de la Universidad de Texas'}},
    congressAvenueBridge: {
      lat: 30.261,
      lon: -97.745,
      name: {en: 'Congress Avenue Bridge', es: 'Puente de Congress Avenue', fr: 'Pont de Congress Avenue', it: 'Ponte di Congress Avenue', pt: 'Ponte da Congress Avenue'},
    },
  },
  neighborhoods: [
    {name: 'Downtown', lat: 30.268, lon: -97.744, character: 'towers'},
    {name: 'South Congress', lat: 30.249, lon: -97.75, character: 'nightlife'},
    {name: 'Rainey Street', lat: 30.259, lon: -97.738, character: 'nightlife'},
    {name: 'East Austin', lat: 30.263, lon: -97.722, character: 'nightlife'},
    {name: 'Zilker', lat: 30.256, lon: -97.769, character: 'leafy'},
    {name: 'Hyde Park', lat: 30.305, lon: -97.73, character: 'oldTown'},
    {name: 'Clarksville', lat: 30.28, lon: -97.762, character: 'oldTown'},
    {name: 'Travis Heights', lat: 30.244, lon: -97.742, character: 'leafy'},
    {name: 'West Campus', lat: 30.287, lon: -97.746, character: 'towers'},
    {name: 'Tarrytown', lat: 30.298, lon: -97.77, character: 'leafy'},
    {name: 'Mueller', lat: 30.298, lon: -97.705, character: 'leafy'},
  ],
};
