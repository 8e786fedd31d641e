import type {CityDefinition} from '@veduta/atlas/listedCity';

export const keyWest: CityDefinition = {
  placeId: '4160812',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['caribbean'],
  streetLife: ['bicycle', 'sailboat', 'scooter'],
  landmarks: {
    southernmostPoint: {lat: 24.547, lon: -81.798, name: {en: 'Southernmost Point Buoy'}},
    hemingwayHouse: {lat: 24.551, lon: -81.801, name: {en: 'Hemingway House', es: 'Casa de Hemingway'}},
  },
};
