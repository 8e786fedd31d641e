import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hollandMichigan: CityDefinition = {
  placeId: '4996248',
  terrain: ['lake'],
  hasBeach: true,
  houseKits: ['northAmerican'],
  streetLife: ['sailboat'],
  landmarks: {
    deZwaanWindmill: {lat: 42.799, lon: -86.096, name: {en: 'De Zwaan Windmill'}},
    bigRedLighthouse: {lat: 42.773, lon: -86.212, name: {en: 'Big Red Lighthouse'}},
  },
};
