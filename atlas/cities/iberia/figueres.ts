import type {CityDefinition} from '@veduta/atlas/listedCity';

export const figueres: CityDefinition = {
  placeId: '3122453',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    daliMuseum: {
      lat: 42.268,
      lon: 2.96,
      name: {en: 'Dalí Theatre-Museum', es: 'Teatro-Museo Dalí', it: 'Teatro-Museo Dalí', fr: 'Théâtre-musée Dalí', de: 'Dalí-Museum', pt: 'Teatro-Museu Dalí'},
    },
  },
};
