import type {CityDefinition} from '@veduta/atlas/listedCity';

export const toledo: CityDefinition = {
  placeId: '2510409',
  terrain: ['river', 'hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    alcazar: {
      lat: 39.858,
      lon: -4.021,
      name: {en: 'Alcázar of Toledo', es: 'Alcázar de Toledo', pt: 'Alcázar de Toledo', fr: 'Alcazar de Tolède', de: 'Alcázar von Toledo', it: 'Alcázar di Toledo'},
    },
    cathedral: {
      lat: 39.857,
      lon: -4.024,
      name: {en: 'Toledo Cathedral', es: 'Catedral de Toledo', pt: 'Catedral de Toledo', fr: 'Cathédrale de Tolède', de: 'Kathedrale von Toledo', it: 'Cattedrale di Toledo'},
    },
  },
};
