import type {CityDefinition} from '@veduta/atlas/listedCity';

export const stPetersburgFlorida: CityDefinition = {
  placeId: '4171563',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['northAmerican'],
  streetLife: ['sailboat'],
  landmarks: {
    sunshineSkyway: {lat: 27.62, lon: -82.656, name: {en: 'Sunshine Skyway Bridge'}},
    daliMuseum: {lat: 27.766, lon: -82.632, name: {en: 'Dalí Museum', es: 'Museo Dalí'}},
    donCesar: {lat: 27.709, lon: -82.737, name: {en: 'The Don CeSar'}},
  },
};
