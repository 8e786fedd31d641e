import type {CityDefinition} from '@veduta/atlas/listedCity';

export const culiacan: CityDefinition = {
  placeId: '4012176',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    laLomita: {lat: 24.79, lon: -107.394, name: {en: 'La Lomita'}},
  },
};
