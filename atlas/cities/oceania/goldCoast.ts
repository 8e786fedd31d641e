import type {CityDefinition} from '@veduta/atlas/listedCity';

export const goldCoast: CityDefinition = {
  placeId: '2165087',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['australian', 'highRise'],
  streetLife: ['sailboat', 'yellowTram'],
  landmarks: {
    q1: {lat: -28.006, lon: 153.43, name: {en: 'Q1 Tower', es: 'Torre Q1', it: 'Torre Q1', pt: 'Torre Q1', fr: 'Tour Q1'}},
  },
  neighborhoods: [
    {name: 'Surfers Paradise', lat: -28.002, lon: 153.429, character: 'towers'},
    {name: 'Broadbeach', lat: -28.029, lon: 153.431, character: 'nightlife'},
    {name: 'Burleigh Heads', lat: -28.089, lon: 153.45, character: 'waterfront'},
    {name: 'Main Beach', lat: -27.979, lon: 153.427, character: 'waterfront'},
    {name: 'Southport', lat: -27.968, lon: 153.413, character: 'towers'},
  ],
};
