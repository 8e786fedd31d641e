import type {CityDefinition} from '@veduta/atlas/listedCity';

export const feiraDeSantana: CityDefinition = {
  placeId: '3463478',
  terrain: [],
  houseKits: ['latinColonial'],
  landmarks: {
    tombaWaterTower: {lat: -12.288, lon: -38.957, name: {en: 'Tomba Water Tower', pt: 'Caixa d’Água do Tomba'}},
  },
};
