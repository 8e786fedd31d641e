import type {CityDefinition} from '@veduta/atlas/listedCity';

export const winstonSalem: CityDefinition = {
  placeId: '4499612',
  terrain: ['hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    shellStation: {lat: 36.068, lon: -80.215, name: {en: 'Shell-Shaped Service Station'}},
  },
};
