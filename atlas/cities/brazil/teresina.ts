import type {CityDefinition} from '@veduta/atlas/listedCity';

export const teresina: CityDefinition = {
  placeId: '3386496',
  terrain: ['river'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    cableStayedBridge: {lat: -5.07, lon: -42.802, name: {en: 'Ponte Estaiada'}},
  },
};
