import type {CityDefinition} from '@veduta/atlas/listedCity';

export const boulder: CityDefinition = {
  placeId: '5574991',
  terrain: ['mountains'],
  houseKits: ['northAmerican'],
  streetLife: ['bicycle'],
  landmarks: {
    flatirons: {lat: 39.988, lon: -105.293, name: {en: 'The Flatirons'}},
  },
};
