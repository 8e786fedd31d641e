import type {CityDefinition} from '@veduta/atlas/listedCity';

export const goldCoast: CityDefinition = {
  placeId: '2165087',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['australian', 'highRise'],
  streetLife: ['sailboat', 'yellowTram'],
  landmarks: {
    q1: {lat: -28.006, lon: 153.43, name: {en: 'Q1 Tower', es: 'Torre Q1', it: 'Torre Q1', pt: 'Torre Q1', fr: 'Tour Q1'}},
  },
};
