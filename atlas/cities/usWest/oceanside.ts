import type {CityDefinition} from '@veduta/atlas/listedCity';

export const oceanside: CityDefinition = {
  placeId: '5378771',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['southwestern'],
  landmarks: {
    missionSanLuisRey: {lat: 33.233, lon: -117.32, name: {en: 'Mission San Luis Rey', es: 'Misión de San Luis Rey'}},
  },
};
