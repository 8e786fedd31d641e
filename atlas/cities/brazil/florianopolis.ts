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
  neighborhoods: [
    {name: 'Centro', lat: -27.596, lon: -48.55, character: 'oldTown'},
    {name: 'Lagoa da Conceição', lat: -27.604, lon: -48.467, character: 'waterfront'},
    {name: 'Jurerê', lat: -27.44, lon: -48.495, character: 'waterfront'},
    {name: 'Campeche', lat: -27.678, lon: -48.487, character: 'waterfront'},
    {name: 'Trindade', lat: -27.588, lon: -48.522, character: 'leafy'},
  ],
};
