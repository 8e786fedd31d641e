import type {CityDefinition} from '@veduta/atlas/listedCity';

export const natal: CityDefinition = {
  placeId: '3394023',
  terrain: ['coast', 'river'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    reisMagosFort: {lat: -5.756, lon: -35.195, name: {en: 'Reis Magos Fort', pt: 'Forte dos Reis Magos'}},
  },
};
