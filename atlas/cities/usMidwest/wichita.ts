import type {CityDefinition} from '@veduta/atlas/listedCity';

export const wichita: CityDefinition = {
  placeId: '4281730',
  terrain: ['river'],
  houseKits: ['northAmerican'],
  landmarks: {
    keeperOfThePlains: {lat: 37.691, lon: -97.35, name: {en: 'Keeper of the Plains'}},
    centuryTwo: {lat: 37.685, lon: -97.341, name: {en: 'Century II'}},
  },
};
