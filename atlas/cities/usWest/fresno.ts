import type {CityDefinition} from '@veduta/atlas/listedCity';

export const fresno: CityDefinition = {
  placeId: '5350937',
  terrain: [],
  houseKits: ['southwestern'],
  landmarks: {
    waterTower: {lat: 36.739, lon: -119.787, name: {en: 'Old Fresno Water Tower'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 36.736, lon: -119.787, character: 'towers'},
    {name: 'Tower District', lat: 36.758, lon: -119.801, character: 'nightlife'},
    {name: 'Woodward Park', lat: 36.867, lon: -119.776, character: 'leafy'},
  ],
};
