import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hartford: CityDefinition = {
  placeId: '4835797',
  terrain: ['river', 'hills'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    stateCapitol: {lat: 41.764, lon: -72.682, name: {en: 'Connecticut State Capitol', es: 'Capitolio de Connecticut'}},
    memorialArch: {lat: 41.767, lon: -72.68, name: {en: 'Soldiers and Sailors Memorial Arch'}},
  },
};
