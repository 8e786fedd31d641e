import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saoLuis: CityDefinition = {
  placeId: '3388368',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['latinColonial'],
  landmarks: {
    lionsPalace: {lat: -2.528, lon: -44.306, name: {en: 'Palácio dos Leões'}},
  },
};
