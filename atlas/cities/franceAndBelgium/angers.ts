import type {CityDefinition} from '@veduta/atlas/listedCity';

export const angers: CityDefinition = {
  placeId: '3037656',
  terrain: ['river'],
  houseKits: ['haussmann'],
  landmarks: {
    castle: {lat: 47.47, lon: -0.56, name: {en: 'Château d’Angers', de: 'Schloss Angers', es: 'Castillo de Angers', it: 'Castello di Angers', pt: 'Castelo de Angers'}},
  },
  neighborhoods: [
    {name: 'La Cité', lat: 47.47, lon: -0.557, character: 'oldTown'},
    {name: 'La Doutre', lat: 47.475, lon: -0.563, character: 'waterfront'},
  ],
};
