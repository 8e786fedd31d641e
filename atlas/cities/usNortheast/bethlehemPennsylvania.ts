import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bethlehemPennsylvania: CityDefinition = {
  placeId: '5180225',
  terrain: ['river', 'hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    steelStacks: {lat: 40.615, lon: -75.368, name: {en: 'SteelStacks'}},
  },
};
