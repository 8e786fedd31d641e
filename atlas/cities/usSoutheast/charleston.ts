import type {CityDefinition} from '@veduta/atlas/listedCity';

export const charleston: CityDefinition = {
  placeId: '4574324',
  terrain: ['coast'],
  houseKits: ['caribbean'],
  streetLife: ['sailboat'],
  landmarks: {
    rainbowRow: {lat: 32.776, lon: -79.927, name: {en: 'Rainbow Row'}},
    ravenelBridge: {lat: 32.803, lon: -79.915, name: {en: 'Ravenel Bridge'}},
    saintMichaelsChurch: {lat: 32.776, lon: -79.931, name: {en: 'St. Michael’s Church'}},
  },
  neighborhoods: [
    {name: 'French Quarter', lat: 32.779, lon: -79.928, character: 'oldTown'},
    {name: 'South of Broad', lat: 32.772, lon: -79.931, character: 'waterfront'},
    {name: 'Upper King', lat: 32.79, lon: -79.939, character: 'nightlife'},
  ],
};
