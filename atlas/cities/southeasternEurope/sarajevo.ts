import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sarajevo: CityDefinition = {
  placeId: '3191281',
  terrain: ['river', 'mountains'],
  houseKits: ['ottoman', 'gruenderzeit'],
  landmarks: {
    cityHall: {lat: 43.859, lon: 18.433, name: {en: 'Vijećnica'}},
    sebilj: {lat: 43.86, lon: 18.431, name: {en: 'Sebilj'}},
  },
};
