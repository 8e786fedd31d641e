import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bordeaux: CityDefinition = {
  placeId: '3031582',
  terrain: ['river'],
  houseKits: ['haussmann'],
  streetLife: ['blueTram', 'bicycle'],
  landmarks: {
    placeDeLaBourse: {lat: 44.841, lon: -0.57, name: {en: 'Place de la Bourse'}},
    porteCailhau: {lat: 44.839, lon: -0.568, name: {en: 'Porte Cailhau'}},
  },
  neighborhoods: [
    {name: 'Saint-Pierre', lat: 44.84, lon: -0.572, character: 'oldTown'},
    {name: 'Chartrons', lat: 44.854, lon: -0.57, character: 'waterfront'},
    {name: 'La Victoire', lat: 44.831, lon: -0.573, character: 'nightlife'},
    {name: 'Caudéran', lat: 44.851, lon: -0.615, character: 'leafy'},
  ],
};
