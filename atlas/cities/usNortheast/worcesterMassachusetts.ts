import type {CityDefinition} from '@veduta/atlas/listedCity';

export const worcesterMassachusetts: CityDefinition = {
  placeId: '4956184',
  terrain: ['hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    unionStation: {lat: 42.261, lon: -71.795, name: {en: 'Union Station'}},
  },
};
