import type {CityDefinition} from '@veduta/atlas/listedCity';

export const manama: CityDefinition = {
  placeId: '290340',
  terrain: ['coast'],
  houseKits: ['arabian', 'highRise'],
  streetLife: ['dhow'],
  landmarks: {
    worldTradeCenter: {lat: 26.239, lon: 50.581, name: {en: 'Bahrain World Trade Center'}},
  },
};
