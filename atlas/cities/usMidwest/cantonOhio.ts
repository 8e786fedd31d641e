import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cantonOhio: CityDefinition = {
  placeId: '5149222',
  terrain: [],
  houseKits: ['northAmerican'],
  landmarks: {
    mcKinleyMemorial: {lat: 40.807, lon: -81.393, name: {en: 'McKinley National Memorial'}},
  },
};
