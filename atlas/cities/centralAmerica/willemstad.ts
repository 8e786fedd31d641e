import type {CityDefinition} from '@veduta/atlas/listedCity';

export const willemstad: CityDefinition = {
  placeId: '3513090',
  terrain: ['coast'],
  houseKits: ['caribbean', 'lowCountries'],
  streetLife: ['ferry'],
  landmarks: {
    handelskade: {lat: 12.106, lon: -68.934, name: {en: 'Handelskade'}},
  },
};
