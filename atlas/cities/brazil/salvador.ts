import type {CityDefinition} from '@veduta/atlas/listedCity';

export const salvador: CityDefinition = {
  placeId: '3450554',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['sailboat', 'ferry'],
  landmarks: {
    lacerdaElevator: {lat: -12.974, lon: -38.513, name: {en: 'Lacerda Elevator', pt: 'Elevador Lacerda', es: 'Elevador Lacerda'}},
    barraLighthouse: {lat: -13.01, lon: -38.533, name: {en: 'Barra Lighthouse', pt: 'Farol da Barra', es: 'Faro de la Barra'}},
    bonfimChurch: {lat: -12.924, lon: -38.508, name: {en: 'Bonfim Church', pt: 'Igreja do Bonfim'}},
  },
  neighborhoods: [
    {name: 'Pelourinho', lat: -12.972, lon: -38.508, character: 'oldTown'},
    {name: 'Barra', lat: -13.008, lon: -38.528, character: 'waterfront'},
    {name: 'Rio Vermelho', lat: -13.011, lon: -38.49, character: 'nightlife'},
  ],
};
