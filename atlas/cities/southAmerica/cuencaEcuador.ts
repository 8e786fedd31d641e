import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cuencaEcuador: CityDefinition = {
  placeId: '3658666',
  terrain: ['river', 'mountains'],
  houseKits: ['andean'],
  landmarks: {
    newCathedral: {lat: -2.897, lon: -79.005, name: {en: 'New Cathedral', es: 'Catedral Nueva'}},
  },
};
