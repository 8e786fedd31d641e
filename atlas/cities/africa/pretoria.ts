import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pretoria: CityDefinition = {
  placeId: '964137',
  terrain: ['hills'],
  houseKits: ['australian'],
  streetLife: ['minibus'],
  landmarks: {
    unionBuildings: {lat: -25.74, lon: 28.212, name: {en: 'Union Buildings'}},
    voortrekkerMonument: {
      lat: -25.776,
      lon: 28.176,
      name: {
        en: 'Voortrekker Monument',
        es: 'Monumento Voortrekker',
        it: 'Monumento Voortrekker',
        pt: 'Monumento Voortrekker',
        fr: 'Monument aux Voortrekkers',
        de: 'Voortrekkerdenkmal',
      },
    },
  },
};
