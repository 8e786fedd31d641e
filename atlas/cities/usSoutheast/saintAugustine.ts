import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saintAugustine: CityDefinition = {
  placeId: '4170894',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['caribbean'],
  landmarks: {
    castilloDeSanMarcos: {lat: 29.898, lon: -81.311, name: {en: 'Castillo de San Marcos'}},
    lighthouse: {lat: 29.885, lon: -81.288, name: {en: 'St. Augustine Lighthouse', es: 'Faro de San Agustín'}},
  },
};
