import type {CityDefinition} from '@veduta/atlas/listedCity';

export const guayaquil: CityDefinition = {
  placeId: '3657509',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    santaAnaHill: {lat: -2.181, lon: -79.875, name: {en: 'Santa Ana Hill', es: 'Cerro Santa Ana'}},
    moorishTower: {lat: -2.196, lon: -79.881, name: {en: 'Moorish Clock Tower', es: 'Torre Morisca'}},
  },
};
