import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cali: CityDefinition = {
  placeId: '3687925',
  terrain: ['river', 'mountains'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    laErmita: {lat: 3.454, lon: -76.532, name: {en: 'La Ermita'}},
  },
};
