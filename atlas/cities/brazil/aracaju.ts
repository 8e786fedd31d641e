import type {CityDefinition} from '@veduta/atlas/listedCity';

export const aracaju: CityDefinition = {
  placeId: '3471872',
  terrain: ['coast', 'river'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    atalaiaArches: {lat: -10.988, lon: -37.048, name: {en: 'Atalaia Arches', pt: 'Arcos da Orla de Atalaia'}},
  },
  neighborhoods: [
    {name: 'Atalaia', lat: -10.988, lon: -37.051, character: 'waterfront'},
    {name: 'Centro', lat: -10.911, lon: -37.051, character: 'oldTown'},
    {name: 'Jardins', lat: -10.944, lon: -37.058, character: 'towers'},
  ],
};
