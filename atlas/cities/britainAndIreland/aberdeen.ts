import type {CityDefinition} from '@veduta/atlas/listedCity';

export const aberdeen: CityDefinition = {
  placeId: '2657832',
  terrain: ['coast', 'river'],
  houseKits: ['scottish'],
  landmarks: {
    marischalCollege: {lat: 57.15, lon: -2.097, name: {en: 'Marischal College'}},
  },
  neighborhoods: [
    {name: 'City Centre', lat: 57.147, lon: -2.098, character: 'oldTown'},
    {name: 'Footdee', lat: 57.143, lon: -2.071, character: 'waterfront'},
    {name: 'West End', lat: 57.143, lon: -2.128, character: 'leafy'},
    {name: 'Old Aberdeen', lat: 57.166, lon: -2.102, character: 'oldTown'},
  ],
};
