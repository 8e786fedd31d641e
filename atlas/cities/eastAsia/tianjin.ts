import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tianjin: CityDefinition = {
  placeId: '1792947',
  terrain: ['river'],
  houseKits: ['chinese', 'highRise'],
  streetLife: ['tourBoat'],
  landmarks: {
    tianjinEye: {lat: 39.153, lon: 117.18, name: {en: 'Tianjin Eye', es: 'Ojo de Tianjin', fr: 'Œil de Tianjin', pt: 'Olho de Tianjin'}},
  },
};
