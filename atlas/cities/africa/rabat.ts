import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rabat: CityDefinition = {
  placeId: '2538475',
  terrain: ['coast', 'river'],
  houseKits: ['medina', 'whitewashed'],
  landmarks: {
    hassanTower: {lat: 34.024, lon: -6.823, name: {en: 'Hassan Tower', es: 'Torre Hassan', pt: 'Torre Hassan', fr: 'Tour Hassan', de: 'Hassan-Turm', it: 'Torre di Hassan'}},
  },
};
