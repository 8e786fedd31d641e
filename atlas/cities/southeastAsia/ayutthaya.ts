import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ayutthaya: CityDefinition = {
  placeId: '1607532',
  name: {en: 'Ayutthaya'},
  terrain: ['river'],
  houseKits: ['southeastAsian'],
  streetLife: ['tukTuk', 'longtailBoat'],
  landmarks: {
    watPhraSiSanphet: {lat: 14.356, lon: 100.558, name: {en: 'Wat Phra Si Sanphet'}},
  },
};
