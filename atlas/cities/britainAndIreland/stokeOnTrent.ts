import type {CityDefinition} from '@veduta/atlas/listedCity';

export const stokeOnTrent: CityDefinition = {
  placeId: '2636841',
  terrain: [],
  houseKits: ['british'],
  landmarks: {
    gladstonePottery: {lat: 52.987, lon: -2.132, name: {en: 'Gladstone Pottery Museum'}},
  },
};
