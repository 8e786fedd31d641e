import type {CityDefinition} from '@veduta/atlas/listedCity';

export const huntsville: CityDefinition = {
  placeId: '4068590',
  terrain: ['hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    saturnRocket: {lat: 34.711, lon: -86.656, name: {en: 'U.S. Space & Rocket Center'}},
  },
};
