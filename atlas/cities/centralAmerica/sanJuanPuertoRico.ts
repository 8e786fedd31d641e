import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sanJuanPuertoRico: CityDefinition = {
  placeId: '4568127',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['caribbean', 'highRise'],
  landmarks: {
    elMorro: {lat: 18.471, lon: -66.124, name: {en: 'El Morro'}},
  },
};
