import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pelotas: CityDefinition = {
  placeId: '3454244',
  terrain: ['lake'],
  houseKits: ['latinColonial'],
  landmarks: {
    ironWaterTower: {lat: -31.766, lon: -52.346, name: {en: 'Iron Water Tower', pt: 'Caixa d’Água de Pelotas'}},
  },
};
