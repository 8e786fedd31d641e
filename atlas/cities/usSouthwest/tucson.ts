import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tucson: CityDefinition = {
  placeId: '5318313',
  terrain: ['mountains'],
  houseKits: ['southwestern'],
  landmarks: {
    sanXavierDelBac: {lat: 32.107, lon: -111.008, name: {en: 'Mission San Xavier del Bac', es: 'Misión de San Xavier del Bac'}},
    pimaCountyCourthouse: {lat: 32.223, lon: -110.973, name: {en: 'Pima County Courthouse'}},
  },
};
