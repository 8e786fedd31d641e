import type {CityDefinition} from '@veduta/atlas/listedCity';

export const chiangMai: CityDefinition = {
  placeId: '1153671',
  terrain: ['river', 'mountains'],
  houseKits: ['southeastAsian'],
  streetLife: ['tukTuk', 'scooter'],
  landmarks: {
    doiSuthep: {lat: 18.805, lon: 98.922, name: {en: 'Wat Phra That Doi Suthep'}},
    watChediLuang: {lat: 18.787, lon: 98.987, name: {en: 'Wat Chedi Luang'}},
  },
};
