import type {CityDefinition} from '@veduta/atlas/listedCity';

export const riverside: CityDefinition = {
  placeId: '5387877',
  terrain: ['hills'],
  houseKits: ['southwestern'],
  landmarks: {
    missionInn: {lat: 33.983, lon: -117.373, name: {en: 'Mission Inn'}},
  },
};
