import type {CityDefinition} from '@veduta/atlas/listedCity';

export const winstonSalem: CityDefinition = {
  placeId: '4499612',
  terrain: ['hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    northMainTower: {lat: 36.096, lon: -80.244, name: {en: '100 North Main Street'}},
    shellStation: {lat: 36.068, lon: -80.215, name: {en: 'Shell-Shaped Service Station'}},
  },
};
