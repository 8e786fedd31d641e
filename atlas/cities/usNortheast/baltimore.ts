import type {CityDefinition} from '@veduta/atlas/listedCity';

export const baltimore: CityDefinition = {
  placeId: '4347778',
  terrain: ['coast'],
  houseKits: ['brownstone', 'highRise'],
  streetLife: ['sailboat', 'ferry'],
  landmarks: {
    nationalAquarium: {lat: 39.285, lon: -76.608, name: {en: 'National Aquarium', es: 'Acuario Nacional'}},
    bromoSeltzerTower: {lat: 39.288, lon: -76.621, name: {en: 'Bromo Seltzer Tower'}},
    washingtonMonument: {lat: 39.298, lon: -76.616, name: {en: 'Washington Monument', es: 'Monumento a Washington'}},
  },
  neighborhoods: [
    {name: 'Inner Harbor', lat: 39.286, lon: -76.611, character: 'waterfront'},
    {name: 'Mount Vernon', lat: 39.298, lon: -76.616, character: 'oldTown'},
    {name: 'Fells Point', lat: 39.283, lon: -76.593, character: 'nightlife'},
    {name: 'Roland Park', lat: 39.35, lon: -76.635, character: 'leafy'},
  ],
};
