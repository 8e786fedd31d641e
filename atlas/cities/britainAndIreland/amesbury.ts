import type {CityDefinition} from '@veduta/atlas/listedCity';

export const amesbury: CityDefinition = {
  placeId: '2657355',
  terrain: [],
  houseKits: ['british'],
  landmarks: {
    stonehenge: {lat: 51.179, lon: -1.826, name: {en: 'Stonehenge'}},
  },
};
