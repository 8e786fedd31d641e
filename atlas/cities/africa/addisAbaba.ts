import type {CityDefinition} from '@veduta/atlas/listedCity';

export const addisAbaba: CityDefinition = {
  placeId: '344979',
  terrain: ['hills'],
  houseKits: ['african', 'highRise'],
  streetLife: ['minibus'],
  landmarks: {
    holyTrinityCathedral: {
      lat: 9.031,
      lon: 38.767,
      name: {
        en: 'Holy Trinity Cathedral',
        es: 'Catedral de la Trinidad',
        fr: 'Cathédrale de la Sainte-Trinité',
        de: 'Dreifaltigkeitskathedrale',
        it: 'Cattedrale della Trinità',
        pt: 'Catedral da Trindade',
      },
    },
    lionOfJudah: {lat: 9.011, lon: 38.753, name: {en: 'Lion of Judah', es: 'León de Judá', fr: 'Lion de Juda', de: 'Löwe von Juda', it: 'Leone di Giuda', pt: 'Leão de Judá'}},
  },
};
