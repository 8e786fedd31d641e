import type {CityDefinition} from '@veduta/atlas/listedCity';

export const acapulco: CityDefinition = {
  placeId: '3533462',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['latinColonial', 'highRise'],
  streetLife: ['sailboat'],
  landmarks: {
    laQuebrada: {lat: 16.846, lon: -99.915, name: {en: 'La Quebrada'}},
  },
};
