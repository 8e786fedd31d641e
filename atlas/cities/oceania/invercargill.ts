import type {CityDefinition} from '@veduta/atlas/listedCity';

export const invercargill: CityDefinition = {
  placeId: '2189529',
  terrain: ['river'],
  houseKits: ['australian'],
  landmarks: {
    waterTower: {lat: -46.405, lon: 168.366, name: {en: 'Invercargill Water Tower'}},
  },
};
