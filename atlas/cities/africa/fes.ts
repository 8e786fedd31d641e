import type {CityDefinition} from '@veduta/atlas/listedCity';

export const fes: CityDefinition = {
  placeId: '2548885',
  name: {en: 'Fez', fr: 'Fès', de: 'Fès'},
  terrain: ['hills'],
  isCarFree: true,
  houseKits: ['medina'],
  landmarks: {
    blueGate: {lat: 34.062, lon: -4.984, name: {en: 'Bab Bou Jeloud'}},
  },
};
