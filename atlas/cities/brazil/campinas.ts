import type {CityDefinition} from '@veduta/atlas/listedCity';

export const campinas: CityDefinition = {
  placeId: '3467865',
  terrain: ['hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    castleTower: {lat: -22.89, lon: -47.077, name: {en: 'Torre do Castelo'}},
    railwayStation: {lat: -22.908, lon: -47.067, name: {en: 'Estação Cultura'}},
  },
};
