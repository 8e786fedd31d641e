import type {CityDefinition} from '@veduta/atlas/listedCity';

export const chengdu: CityDefinition = {
  placeId: '1815286',
  terrain: ['river'],
  houseKits: ['chinese', 'highRise'],
  landmarks: {
    anshunBridge: {lat: 30.644, lon: 104.083, name: {en: 'Anshun Bridge', es: 'Puente Anshun', fr: 'Pont Anshun', de: 'Anshun-Brücke', it: 'Ponte Anshun', pt: 'Ponte Anshun'}},
  },
};
