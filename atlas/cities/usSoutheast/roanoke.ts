import type {CityDefinition} from '@veduta/atlas/listedCity';

export const roanoke: CityDefinition = {
  placeId: '4782167',
  terrain: ['river', 'mountains'],
  houseKits: ['northAmerican'],
  landmarks: {
    millMountainStar: {lat: 37.251, lon: -79.932, name: {en: 'Roanoke Star'}},
  },
};
