import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ventura: CityDefinition = {
  placeId: '5405878',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['southwestern'],
  landmarks: {
    mission: {lat: 34.281, lon: -119.298, name: {en: 'Mission San Buenaventura', es: 'Misión de San Buenaventura'}},
  },
};
