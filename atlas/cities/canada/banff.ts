import type {CityDefinition} from '@veduta/atlas/listedCity';

export const banff: CityDefinition = {
  placeId: '5892532',
  terrain: ['river', 'mountains'],
  houseKits: ['alpine'],
  landmarks: {
    banffSpringsHotel: {lat: 51.164, lon: -115.562, name: {en: 'Banff Springs Hotel'}},
    mountRundle: {lat: 51.124, lon: -115.47, name: {en: 'Mount Rundle', fr: 'Mont Rundle'}},
  },
};
