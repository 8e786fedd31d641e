import type {CityDefinition} from '@veduta/atlas/listedCity';

export const florianopolis: CityDefinition = {
  placeId: '3463237',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    hercilioLuzBridge: {lat: -27.594, lon: -48.566, name: {en: 'Hercílio Luz Bridge', pt: 'Ponte Hercílio Luz', es: 'Puente Hercílio Luz'}},
    publicMarket: {lat: -27.597, lon: -48.553, name: {en: 'Public Market', pt: 'Mercado Público', es: 'Mercado Público'}},
  },
};
