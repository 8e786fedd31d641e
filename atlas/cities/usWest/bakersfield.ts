import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bakersfield: CityDefinition = {
  placeId: '5325738',
  terrain: ['hills'],
  houseKits: ['southwestern'],
  landmarks: {
    bealeClockTower: {lat: 35.392, lon: -119.02, name: {en: 'Beale Memorial Clock Tower'}},
  },
};
