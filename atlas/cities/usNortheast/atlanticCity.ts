import type {CityDefinition} from '@veduta/atlas/listedCity';

export const atlanticCity: CityDefinition = {
  placeId: '4500546',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    lucyTheElephant: {lat: 39.321, lon: -74.512, name: {en: 'Lucy the Elephant'}},
    abseconLighthouse: {lat: 39.366, lon: -74.414, name: {en: 'Absecon Lighthouse', es: 'Faro de Absecon'}},
  },
};
