import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kaohsiung: CityDefinition = {
  placeId: '1673820',
  terrain: ['coast', 'hills'],
  houseKits: ['chinese', 'highRise'],
  streetLife: ['scooter', 'ferry'],
  landmarks: {
    dragonAndTigerPagodas: {
      lat: 22.681,
      lon: 120.292,
      name: {
        en: 'Dragon and Tiger Pagodas',
        es: 'Pagodas del Dragón y el Tigre',
        fr: 'Pagodes du Dragon et du Tigre',
        de: 'Drachen- und Tigerpagode',
        it: 'Pagode del Drago e della Tigre',
        pt: 'Pagodes do Dragão e do Tigre',
      },
    },
    tuntexSkyTower: {lat: 22.612, lon: 120.3, name: {en: '85 Sky Tower'}},
  },
};
