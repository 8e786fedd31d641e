import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hangaRoa: CityDefinition = {
  placeId: '4030754',
  terrain: ['coast', 'hills'],
  houseKits: ['caribbean'],
  landmarks: {
    ahuTongariki: {lat: -27.126, lon: -109.277, name: {en: 'Moai of Ahu Tongariki', es: 'Moáis de Ahu Tongariki'}},
  },
};
