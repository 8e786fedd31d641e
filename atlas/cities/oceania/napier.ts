import type {CityDefinition} from '@veduta/atlas/listedCity';

export const napier: CityDefinition = {
  placeId: '2186313',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['australian'],
  streetLife: ['classicCar'],
  landmarks: {
    soundshell: {lat: -39.49, lon: 176.919, name: {en: 'Soundshell and the Dome'}},
  },
};
