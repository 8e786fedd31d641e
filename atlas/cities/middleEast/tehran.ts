import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tehran: CityDefinition = {
  placeId: '112931',
  terrain: ['mountains'],
  houseKits: ['persian', 'highRise'],
  landmarks: {
    azadiTower: {lat: 35.7, lon: 51.338, name: {en: 'Azadi Tower', es: 'Torre Azadi', it: 'Torre Azadi', pt: 'Torre Azadi', fr: 'Tour Azadi', de: 'Azadi-Turm'}},
    miladTower: {lat: 35.745, lon: 51.375, name: {en: 'Milad Tower', es: 'Torre Milad', it: 'Torre Milad', pt: 'Torre Milad', fr: 'Tour Milad', de: 'Milad-Turm'}},
  },
};
