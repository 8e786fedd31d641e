import type {CityDefinition} from '@veduta/atlas/listedCity';

export const portoVelho: CityDefinition = {
  placeId: '3662762',
  terrain: ['river'],
  houseKits: ['latinColonial'],
  landmarks: {
    threeWaterTanks: {lat: -8.765, lon: -63.906, name: {en: 'Three Water Tanks', pt: 'Três Caixas d’Água'}},
  },
};
