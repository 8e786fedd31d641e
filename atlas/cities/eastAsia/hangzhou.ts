import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hangzhou: CityDefinition = {
  placeId: '1808926',
  terrain: ['lake', 'hills'],
  houseKits: ['chinese', 'highRise'],
  streetLife: ['tourBoat', 'bicycle'],
  landmarks: {
    leifengPagoda: {
      lat: 30.234,
      lon: 120.145,
      name: {en: 'Leifeng Pagoda', es: 'Pagoda Leifeng', it: 'Pagoda Leifeng', fr: 'Pagode Leifeng', pt: 'Pagode Leifeng', de: 'Leifeng-Pagode'},
    },
    conferenceCenter: {
      lat: 30.245,
      lon: 120.209,
      name: {
        en: 'International Conference Center',
        es: 'Centro de Conferencias',
        fr: 'Centre de conférences',
        de: 'Kongresszentrum',
        it: 'Centro congressi',
        pt: 'Centro de Conferências',
      },
    },
  },
};
