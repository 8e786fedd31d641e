import type {CityDefinition} from '@veduta/atlas/listedCity';

export const campoGrande: CityDefinition = {
  placeId: '3467747',
  terrain: [],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    macawSquare: {lat: -20.463, lon: -54.626, name: {en: 'Praça das Araras'}},
  },
};
