import type {CityDefinition} from '@veduta/atlas/listedCity';

export const putrajaya: CityDefinition = {
  placeId: '6697380',
  terrain: ['lake'],
  houseKits: ['southeastAsian', 'highRise'],
  landmarks: {
    putraMosque: {lat: 2.936, lon: 101.689, name: {en: 'Putra Mosque', es: 'Mezquita Putra', fr: 'Mosquée Putra', de: 'Putra-Moschee', it: 'Moschea Putra', pt: 'Mesquita Putra'}},
  },
};
