import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kagoshima: CityDefinition = {
  placeId: '1860827',
  terrain: ['coast', 'hills'],
  houseKits: ['japanese'],
  streetLife: ['ferry', 'greenTram'],
  landmarks: {
    sakurajima: {lat: 31.585, lon: 130.657, name: {en: 'Sakurajima'}},
  },
};
