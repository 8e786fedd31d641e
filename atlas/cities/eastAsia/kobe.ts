import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kobe: CityDefinition = {
  placeId: '1859171',
  terrain: ['coast', 'mountains'],
  houseKits: ['japanese', 'highRise'],
  streetLife: ['ferry'],
  landmarks: {
    portTower: {
      lat: 34.683,
      lon: 135.187,
      name: {en: 'Kobe Port Tower', es: 'Torre de Kobe', pt: 'Torre de Kobe', fr: 'Tour du port de Kobe', de: 'Hafenturm Kobe', it: 'Torre di Kobe'},
    },
  },
};
