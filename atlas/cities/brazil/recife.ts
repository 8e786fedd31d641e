import type {CityDefinition} from '@veduta/atlas/listedCity';

export const recife: CityDefinition = {
  placeId: '3390760',
  terrain: ['coast', 'river'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    marcoZero: {lat: -8.063, lon: -34.871, name: {en: 'Marco Zero'}},
  },
  neighborhoods: [
    {name: 'Recife Antigo', lat: -8.063, lon: -34.872, character: 'oldTown'},
    {name: 'Boa Viagem', lat: -8.125, lon: -34.9, character: 'waterfront'},
    {name: 'Casa Forte', lat: -8.035, lon: -34.919, character: 'leafy'},
  ],
};
