import type {CityDefinition} from '@veduta/atlas/listedCity';

export const beloHorizonte: CityDefinition = {
  placeId: '3470127',
  terrain: ['lake', 'hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    pampulhaChurch: {lat: -19.858, lon: -43.979, name: {en: 'Pampulha Church', pt: 'Igreja da Pampulha', es: 'Iglesia de Pampulha'}},
    mineirao: {lat: -19.866, lon: -43.971, name: {en: 'Mineirão'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: -19.919, lon: -43.939, character: 'towers'},
    {name: 'Savassi', lat: -19.938, lon: -43.935, character: 'nightlife'},
    {name: 'Pampulha', lat: -19.855, lon: -43.977, character: 'waterfront'},
  ],
};
