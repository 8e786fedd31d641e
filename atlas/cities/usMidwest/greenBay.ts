import type {CityDefinition} from '@veduta/atlas/listedCity';

export const greenBay: CityDefinition = {
  placeId: '5254962',
  terrain: ['river', 'lake'],
  houseKits: ['northAmerican'],
  landmarks: {
    lambeauField: {lat: 44.501, lon: -88.062, name: {en: 'Lambeau Field'}},
  },
};
