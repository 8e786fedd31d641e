import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ankara: CityDefinition = {
  placeId: '323786',
  terrain: ['hills'],
  houseKits: ['ottoman', 'highRise'],
  landmarks: {
    anitkabir: {lat: 39.925, lon: 32.837, name: {en: 'Anıtkabir'}},
    atakule: {lat: 39.886, lon: 32.856, name: {en: 'Atakule'}},
  },
  neighborhoods: [
    {name: 'Kızılay', lat: 39.921, lon: 32.854, character: 'towers'},
    {name: 'Ulus', lat: 39.942, lon: 32.857, character: 'oldTown'},
    {name: 'Kavaklıdere', lat: 39.905, lon: 32.861, character: 'nightlife'},
  ],
};
