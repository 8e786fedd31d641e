import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sanJuanPuertoRico: CityDefinition = {
  placeId: '4568127',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['caribbean', 'highRise'],
  landmarks: {
    elMorro: {lat: 18.471, lon: -66.124, name: {en: 'El Morro'}},
  },
  neighborhoods: [
    {name: 'Old San Juan', lat: 18.466, lon: -66.116, character: 'oldTown'},
    {name: 'Condado', lat: 18.457, lon: -66.072, character: 'waterfront'},
    {name: 'Santurce', lat: 18.446, lon: -66.066, character: 'nightlife'},
    {name: 'Hato Rey', lat: 18.423, lon: -66.057, character: 'towers'},
  ],
};
