import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tulum: CityDefinition = {
  placeId: '3515040',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['caribbean'],
  streetLife: ['bicycle'],
  landmarks: {
    castillo: {lat: 20.215, lon: -87.429, name: {en: 'El Castillo of Tulum', es: 'Castillo de Tulum'}},
  },
};
