import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cork: CityDefinition = {
  placeId: '2965140',
  terrain: ['river', 'hills'],
  houseKits: ['british'],
  landmarks: {
    shandonTower: {lat: 51.903, lon: -8.476, name: {en: 'Shandon Bells'}},
    stFinBarresCathedral: {lat: 51.894, lon: -8.481, name: {en: 'Saint Fin Barre’s Cathedral'}},
  },
  neighborhoods: [
    {name: 'City Centre', lat: 51.898, lon: -8.474, character: 'oldTown'},
    {name: 'Shandon', lat: 51.903, lon: -8.477, character: 'oldTown'},
    {name: 'Victorian Quarter', lat: 51.901, lon: -8.467, character: 'nightlife'},
    {name: 'Sunday’s Well', lat: 51.898, lon: -8.497, character: 'leafy'},
  ],
};
