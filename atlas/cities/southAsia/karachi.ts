import type {CityDefinition} from '@veduta/atlas/listedCity';

export const karachi: CityDefinition = {
  placeId: '1174872',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['southAsian', 'highRise'],
  streetLife: ['tukTuk', 'minibus'],
  landmarks: {
    mazarEQuaid: {lat: 24.875, lon: 67.041, name: {en: 'Mazar-e-Quaid'}},
  },
  neighborhoods: [
    {name: 'Clifton', lat: 24.814, lon: 67.03, character: 'waterfront'},
    {name: 'Saddar', lat: 24.857, lon: 67.028, character: 'oldTown'},
    {name: 'Defence', lat: 24.8, lon: 67.065, character: 'leafy'},
  ],
};
