import type {CityDefinition} from '@veduta/atlas/listedCity';

export const konya: CityDefinition = {
  placeId: '306571',
  terrain: [],
  houseKits: ['ottoman'],
  landmarks: {
    mevlanaMuseum: {
      lat: 37.871,
      lon: 32.505,
      name: {en: 'Mevlana Museum', es: 'Museo Mevlana', it: 'Museo Mevlana', fr: 'Musée Mevlana', de: 'Mevlana-Museum', pt: 'Museu Mevlana'},
    },
  },
};
