import type {CityDefinition} from '@veduta/atlas/listedCity';

export const aarhus: CityDefinition = {
  placeId: '2624652',
  terrain: ['coast'],
  houseKits: ['nordic'],
  streetLife: ['bicycle'],
  landmarks: {
    aros: {lat: 56.154, lon: 10.2, name: {en: 'ARoS Art Museum', es: 'Museo ARoS', it: 'Museo ARoS', fr: 'Musée ARoS', de: 'ARoS Kunstmuseum', pt: 'Museu ARoS'}},
  },
};
