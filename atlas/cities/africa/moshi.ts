import type {CityDefinition} from '@veduta/atlas/listedCity';

export const moshi: CityDefinition = {
  placeId: '153209',
  terrain: [],
  houseKits: ['african'],
  streetLife: ['minibus'],
  landmarks: {
    kilimanjaro: {lat: -3.076, lon: 37.353, name: {en: 'Kilimanjaro', fr: 'Kilimandjaro', de: 'Kilimandscharo', it: 'Kilimangiaro'}},
  },
};
