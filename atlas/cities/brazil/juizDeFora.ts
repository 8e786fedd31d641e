import type {CityDefinition} from '@veduta/atlas/listedCity';

export const juizDeFora: CityDefinition = {
  placeId: '3459505',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    morroDoCristo: {lat: -21.763, lon: -43.357, name: {en: 'Morro do Cristo'}},
  },
};
