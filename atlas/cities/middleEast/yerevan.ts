import type {CityDefinition} from '@veduta/atlas/listedCity';

export const yerevan: CityDefinition = {
  placeId: '616052',
  terrain: ['hills'],
  houseKits: ['easternEuropean'],
  landmarks: {
    ararat: {lat: 39.702, lon: 44.299, name: {en: 'Mount Ararat', es: 'Monte Ararat', it: 'Monte Ararat', pt: 'Monte Ararat', fr: 'Mont Ararat', de: 'Ararat'}},
    cascade: {lat: 40.191, lon: 44.515, name: {en: 'Cascade', es: 'La Cascada', de: 'Kaskade', it: 'Cascata', pt: 'Cascata'}},
    republicSquare: {
      lat: 40.178,
      lon: 44.513,
      name: {en: 'Republic Square', es: 'Plaza de la República', fr: 'Place de la République', de: 'Platz der Republik', it: 'Piazza della Repubblica', pt: 'Praça da República'},
    },
  },
};
