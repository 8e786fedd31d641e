import type {CityDefinition} from '@veduta/atlas/listedCity';

export const avignon: CityDefinition = {
  placeId: '3035681',
  terrain: ['river'],
  houseKits: ['mediterranean'],
  landmarks: {
    papalPalace: {
      lat: 43.951,
      lon: 4.808,
      name: {en: 'Palace of the Popes', fr: 'Palais des Papes', de: 'Papstpalast', es: 'Palacio de los Papas', it: 'Palazzo dei Papi', pt: 'Palácio dos Papas'},
    },
    saintBenezetBridge: {lat: 43.954, lon: 4.805, name: {en: 'Pont d’Avignon', es: 'Puente de Aviñón', it: 'Ponte di Avignone', pt: 'Ponte de Avignon'}},
  },
};
