import type {CityDefinition} from '@veduta/atlas/listedCity';

export const taxco: CityDefinition = {
  placeId: '3516225',
  name: {en: 'Taxco'},
  terrain: ['mountains'],
  houseKits: ['latinColonial'],
  streetLife: ['classicCar'],
  landmarks: {
    santaPrisca: {lat: 18.556, lon: -99.605, name: {en: 'Santa Prisca'}},
  },
};
