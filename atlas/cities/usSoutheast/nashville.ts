import type {CityDefinition} from '@veduta/atlas/listedCity';

export const nashville: CityDefinition = {
  placeId: '4644585',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    commerceTower: {lat: 36.162, lon: -86.777, name: {en: 'Batman Building'}},
    parthenon: {lat: 36.15, lon: -86.813, name: {en: 'The Parthenon', es: 'Partenón', fr: 'Parthénon', it: 'Partenone', pt: 'Partenon'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 36.163, lon: -86.78, character: 'nightlife'},
    {name: 'The Gulch', lat: 36.152, lon: -86.785, character: 'towers'},
    {name: 'Germantown', lat: 36.178, lon: -86.788, character: 'oldTown'},
    {name: 'East Nashville', lat: 36.177, lon: -86.75, character: 'leafy'},
  ],
};
