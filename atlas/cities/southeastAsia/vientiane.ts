import type {CityDefinition} from '@veduta/atlas/listedCity';

export const vientiane: CityDefinition = {
  placeId: '1651944',
  terrain: ['river'],
  houseKits: ['southeastAsian'],
  streetLife: ['tukTuk', 'scooter'],
  landmarks: {
    phaThatLuang: {lat: 17.977, lon: 102.634, name: {en: 'Pha That Luang'}},
    patuxai: {lat: 17.971, lon: 102.619, name: {en: 'Patuxai'}},
  },
};
