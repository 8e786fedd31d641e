import type {CityDefinition} from '@veduta/atlas/listedCity';

export const wellington: CityDefinition = {
  placeId: '2179537',
  terrain: ['coast', 'hills'],
  houseKits: ['australian', 'highRise'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    beehive: {lat: -41.278, lon: 174.777, name: {en: 'The Beehive'}},
    cableCar: {
      lat: -41.285,
      lon: 174.768,
      name: {en: 'Wellington Cable Car', es: 'Funicular de Wellington', pt: 'Funicular de Wellington', fr: 'Funiculaire de Wellington', it: 'Funicolare di Wellington'},
    },
  },
  neighborhoods: [
    {name: 'Lambton Quay', lat: -41.283, lon: 174.776, character: 'towers'},
    {name: 'Te Aro', lat: -41.294, lon: 174.777, character: 'nightlife'},
    {name: 'Oriental Bay', lat: -41.291, lon: 174.794, character: 'waterfront'},
    {name: 'Thorndon', lat: -41.274, lon: 174.777, character: 'oldTown'},
    {name: 'Kelburn', lat: -41.288, lon: 174.764, character: 'leafy'},
  ],
};
