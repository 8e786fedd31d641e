import type {CityDefinition} from '@veduta/atlas/listedCity';

export const wichita: CityDefinition = {
  placeId: '4281730',
  terrain: ['river'],
  houseKits: ['northAmerican'],
  landmarks: {
    keeperOfThePlains: {lat: 37.691, lon: -97.35, name: {en: 'Keeper of the Plains'}},
    centuryTwo: {lat: 37.685, lon: -97.341, name: {en: 'Century II'}},
  },
  neighborhoods: [
    {name: 'Old Town', lat: 37.688, lon: -97.328, character: 'nightlife'},
    {name: 'Delano', lat: 37.684, lon: -97.353, character: 'oldTown'},
    {name: 'Riverside', lat: 37.702, lon: -97.351, character: 'leafy'},
    {name: 'College Hill', lat: 37.684, lon: -97.289, character: 'leafy'},
  ],
};
