import type {CityDefinition} from '@veduta/atlas/listedCity';

export const asuncion: CityDefinition = {
  placeId: '3439389',
  terrain: ['river'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    lopezPalace: {lat: -25.278, lon: -57.638, name: {en: 'López Palace', es: 'Palacio de López'}},
  },
};
