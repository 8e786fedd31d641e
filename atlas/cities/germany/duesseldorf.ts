import type {CityDefinition} from '@veduta/atlas/listedCity';

export const duesseldorf: CityDefinition = {
  placeId: '2934246',
  terrain: ['river'],
  houseKits: ['gruenderzeit', 'highRise'],
  landmarks: {
    rhineTower: {lat: 51.218, lon: 6.762, name: {en: 'Rhine Tower', de: 'Rheinturm', it: 'Rheinturm', es: 'Torre del Rin', fr: 'Tour du Rhin', pt: 'Torre do Reno'}},
  },
  neighborhoods: [
    {name: 'Altstadt', lat: 51.226, lon: 6.773, character: 'nightlife'},
    {name: 'Medienhafen', lat: 51.215, lon: 6.753, character: 'waterfront'},
    {name: 'Oberkassel', lat: 51.231, lon: 6.754, character: 'leafy'},
    {name: 'Carlstadt', lat: 51.221, lon: 6.773, character: 'oldTown'},
    {name: 'Flingern', lat: 51.229, lon: 6.812, character: 'nightlife'},
  ],
};
