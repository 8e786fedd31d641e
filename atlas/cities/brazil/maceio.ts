import type {CityDefinition} from '@veduta/atlas/listedCity';

export const maceio: CityDefinition = {
  placeId: '3395981',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    pontaVerdeLighthouse: {lat: -9.667, lon: -35.692, name: {en: 'Ponta Verde Lighthouse', pt: 'Farol da Ponta Verde'}},
  },
  neighborhoods: [
    {name: 'Ponta Verde', lat: -9.661, lon: -35.702, character: 'waterfront'},
    {name: 'Pajuçara', lat: -9.67, lon: -35.715, character: 'waterfront'},
    {name: 'Jatiúca', lat: -9.649, lon: -35.706, character: 'towers'},
    {name: 'Jaraguá', lat: -9.671, lon: -35.725, character: 'oldTown'},
  ],
};
