import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cardiff: CityDefinition = {
  placeId: '2653822',
  terrain: ['coast', 'river', 'hills'],
  houseKits: ['british'],
  landmarks: {
    castle: {lat: 51.482, lon: -3.181, name: {en: 'Cardiff Castle', es: 'Castillo de Cardiff', fr: 'Château de Cardiff', it: 'Castello di Cardiff', pt: 'Castelo de Cardiff'}},
    pierhead: {lat: 51.463, lon: -3.163, name: {en: 'Pierhead Building'}},
    principalityStadium: {lat: 51.478, lon: -3.182, name: {en: 'Principality Stadium'}},
  },
  neighborhoods: [
    {name: 'City Centre', lat: 51.48, lon: -3.177, character: 'oldTown'},
    {name: 'Cardiff Bay', lat: 51.464, lon: -3.165, character: 'waterfront'},
    {name: 'Pontcanna', lat: 51.488, lon: -3.2, character: 'leafy'},
    {name: 'Cathays', lat: 51.494, lon: -3.179, character: 'nightlife'},
    {name: 'Roath', lat: 51.492, lon: -3.16, character: 'leafy'},
  ],
};
