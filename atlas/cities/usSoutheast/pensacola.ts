import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pensacola: CityDefinition = {
  placeId: '4168228',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['northAmerican'],
  landmarks: {
    beachBallTower: {lat: 30.333, lon: -87.141, name: {en: 'Beach Ball Water Tower'}},
    lighthouse: {lat: 30.346, lon: -87.308, name: {en: 'Pensacola Lighthouse'}},
  },
};
