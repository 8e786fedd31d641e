import type {CityDefinition} from '@veduta/atlas/listedCity';

export const reykjavik: CityDefinition = {
  placeId: '3413829',
  terrain: ['coast', 'hills'],
  houseKits: ['nordic'],
  landmarks: {
    hallgrimskirkja: {lat: 64.142, lon: -21.927, name: {en: 'Hallgrímskirkja'}},
  },
  neighborhoods: [
    {name: 'Miðborg', lat: 64.145, lon: -21.93, character: 'oldTown'},
    {name: 'Vesturbær', lat: 64.146, lon: -21.958, character: 'waterfront'},
    {name: 'Laugardalur', lat: 64.142, lon: -21.872, character: 'leafy'},
  ],
};
