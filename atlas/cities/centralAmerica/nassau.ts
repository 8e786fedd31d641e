import type {CityDefinition} from '@veduta/atlas/listedCity';

export const nassau: CityDefinition = {
  placeId: '3571824',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['caribbean'],
  streetLife: ['sailboat'],
  landmarks: {
    royalTowers: {lat: 25.085, lon: -77.323, name: {en: 'Atlantis Royal Towers'}},
  },
};
