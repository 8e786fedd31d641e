import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tijuana: CityDefinition = {
  placeId: '3981609',
  terrain: ['coast', 'hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    culturalCenter: {lat: 32.53, lon: -117.023, name: {en: 'Tijuana Cultural Center', es: 'Centro Cultural Tijuana'}},
    monumentalArch: {lat: 32.536, lon: -117.037, name: {en: 'Tijuana Arch', es: 'Arco de Tijuana'}},
  },
};
