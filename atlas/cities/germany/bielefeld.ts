import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bielefeld: CityDefinition = {
  placeId: '2949186',
  terrain: ['hills'],
  houseKits: ['gruenderzeit'],
  landmarks: {
    sparrenburg: {lat: 52.015, lon: 8.527, name: {en: 'Sparrenburg'}},
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 52.021, lon: 8.532, character: 'oldTown'},
    {name: 'Schildesche', lat: 52.053, lon: 8.545, character: 'leafy'},
  ],
};
