import type {CityDefinition} from '@veduta/atlas/listedCity';

export const vicenza: CityDefinition = {
  placeId: '3164419',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    villaRotonda: {lat: 45.532, lon: 11.56, name: {en: 'Villa La Rotonda'}},
    basilicaPalladiana: {lat: 45.547, lon: 11.546, name: {en: 'Basilica Palladiana'}},
  },
};
