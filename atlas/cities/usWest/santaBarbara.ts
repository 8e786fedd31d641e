import type {CityDefinition} from '@veduta/atlas/listedCity';

export const santaBarbara: CityDefinition = {
  placeId: '5392952',
  terrain: ['coast', 'mountains'],
  hasBeach: true,
  houseKits: ['mediterranean'],
  streetLife: ['sailboat'],
  landmarks: {
    mission: {lat: 34.438, lon: -119.714, name: {en: 'Mission Santa Barbara', es: 'Misión de Santa Bárbara'}},
    countyCourthouse: {lat: 34.424, lon: -119.702, name: {en: 'Santa Barbara County Courthouse'}},
  },
};
