import type {CityDefinition} from '@veduta/atlas/listedCity';

export const daNang: CityDefinition = {
  placeId: '1583992',
  terrain: ['coast', 'river'],
  hasBeach: true,
  houseKits: ['vietnamese', 'highRise'],
  streetLife: ['scooter'],
  landmarks: {
    dragonBridge: {
      lat: 16.061,
      lon: 108.228,
      name: {en: 'Dragon Bridge', es: 'Puente del Dragón', fr: 'Pont du Dragon', de: 'Drachenbrücke', it: 'Ponte del Drago', pt: 'Ponte do Dragão'},
    },
  },
};
