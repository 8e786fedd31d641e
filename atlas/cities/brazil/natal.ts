import type {CityDefinition} from '@veduta/atlas/listedCity';

export const natal: CityDefinition = {
  placeId: '3394023',
  terrain: ['coast', 'river'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    reisMagosFort: {lat: -5.756, lon: -35.195, name: {en: 'Reis Magos Fort', pt: 'Forte dos Reis Magos'}},
  },
  neighborhoods: [
    {name: 'Ponta Negra', lat: -5.877, lon: -35.175, character: 'waterfront'},
    {name: 'Ribeira', lat: -5.777, lon: -35.203, character: 'oldTown'},
    {name: 'Petrópolis', lat: -5.784, lon: -35.197, character: 'towers'},
    {name: 'Tirol', lat: -5.799, lon: -35.199, character: 'leafy'},
  ],
};
