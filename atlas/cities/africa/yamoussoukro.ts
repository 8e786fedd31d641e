import type {CityDefinition} from '@veduta/atlas/listedCity';

export const yamoussoukro: CityDefinition = {
  placeId: '2279755',
  terrain: ['lake'],
  houseKits: ['african'],
  landmarks: {
    basilica: {
      lat: 6.811,
      lon: -5.297,
      name: {
        en: 'Basilica of Our Lady of Peace',
        es: 'Basílica de Nuestra Señora de la Paz',
        fr: 'Basilique Notre-Dame-de-la-Paix',
        de: 'Basilika Notre-Dame-de-la-Paix',
        it: 'Basilica di Nostra Signora della Pace',
        pt: 'Basílica de Nossa Senhora da Paz',
      },
    },
  },
};
