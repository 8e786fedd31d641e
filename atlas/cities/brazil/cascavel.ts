import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cascavel: CityDefinition = {
  placeId: '3466779',
  terrain: [],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    cathedral: {lat: -24.956, lon: -53.456, name: {en: 'Cascavel Cathedral', pt: 'Catedral de Cascavel'}},
  },
};
