import type {CityDefinition} from '@veduta/atlas/listedCity';

export const jaipur: CityDefinition = {
  placeId: '1269515',
  terrain: ['hills'],
  houseKits: ['southAsian'],
  landmarks: {
    hawaMahal: {lat: 26.924, lon: 75.827, name: {en: 'Hawa Mahal', fr: 'Palais des Vents', de: 'Palast der Winde'}},
  },
  neighborhoods: [
    {name: 'Pink City', lat: 26.923, lon: 75.824, character: 'oldTown'},
    {name: 'C-Scheme', lat: 26.908, lon: 75.8, character: 'leafy'},
  ],
};
