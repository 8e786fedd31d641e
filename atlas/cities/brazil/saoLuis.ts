import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saoLuis: CityDefinition = {
  placeId: '3388368',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['latinColonial'],
  landmarks: {
    lionsPalace: {lat: -2.528, lon: -44.306, name: {en: 'Palácio dos Leões'}},
  },
  neighborhoods: [
    {name: 'Centro Histórico', lat: -2.53, lon: -44.304, character: 'oldTown'},
    {name: 'Ponta d’Areia', lat: -2.501, lon: -44.31, character: 'waterfront'},
    {name: 'Renascença', lat: -2.501, lon: -44.289, character: 'towers'},
    {name: 'Calhau', lat: -2.489, lon: -44.262, character: 'waterfront'},
  ],
};
