import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cantonOhio: CityDefinition = {
  placeId: '5149222',
  terrain: [],
  houseKits: ['northAmerican'],
  landmarks: {
    footballHallOfFame: {lat: 40.821, lon: -81.398, name: {en: 'Pro Football Hall of Fame'}},
    mcKinleyMemorial: {lat: 40.807, lon: -81.393, name: {en: 'McKinley National Memorial'}},
  },
};
