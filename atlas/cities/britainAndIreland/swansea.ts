import type {CityDefinition} from '@veduta/atlas/listedCity';

export const swansea: CityDefinition = {
  placeId: '2636432',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['british'],
  landmarks: {
    mumblesLighthouse: {lat: 51.567, lon: -3.971, name: {en: 'Mumbles Lighthouse'}},
  },
  neighborhoods: [
    {name: 'Maritime Quarter', lat: 51.615, lon: -3.937, character: 'waterfront'},
    {name: 'Wind Street', lat: 51.619, lon: -3.94, character: 'nightlife'},
    {name: 'Uplands', lat: 51.619, lon: -3.967, character: 'leafy'},
  ],
};
