import type {CityDefinition} from '@veduta/atlas/listedCity';

export const amritsar: CityDefinition = {
  placeId: '1278710',
  terrain: [],
  houseKits: ['southAsian'],
  streetLife: ['tukTuk', 'scooter'],
  landmarks: {
    goldenTemple: {lat: 31.62, lon: 74.877, name: {en: 'Golden Temple', es: 'Templo Dorado', fr: 'Temple d’Or', de: 'Goldener Tempel', it: 'Tempio d’Oro', pt: 'Templo Dourado'}},
  },
};
