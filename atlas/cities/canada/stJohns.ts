import type {CityDefinition} from '@veduta/atlas/listedCity';

export const stJohns: CityDefinition = {
  placeId: '6324733',
  name: {en: 'St. John’s', es: 'San Juan de Terranova', fr: 'Saint-Jean de Terre-Neuve'},
  terrain: ['coast', 'hills'],
  houseKits: ['victorian'],
  streetLife: ['sailboat'],
  landmarks: {
    cabotTower: {lat: 47.57, lon: -52.682, name: {en: 'Cabot Tower', fr: 'Tour Cabot'}},
    jellybeanRow: {lat: 47.566, lon: -52.706, name: {en: 'Jellybean Row'}},
  },
};
