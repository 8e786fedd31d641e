import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dundee: CityDefinition = {
  placeId: '2650752',
  terrain: ['coast', 'hills'],
  houseKits: ['scottish'],
  landmarks: {
    designMuseum: {lat: 56.457, lon: -2.967, name: {en: 'V&A Dundee and RRS Discovery'}},
  },
  neighborhoods: [
    {name: 'City Centre', lat: 56.461, lon: -2.971, character: 'oldTown'},
    {name: 'Waterfront', lat: 56.457, lon: -2.967, character: 'waterfront'},
    {name: 'West End', lat: 56.457, lon: -2.997, character: 'leafy'},
  ],
};
