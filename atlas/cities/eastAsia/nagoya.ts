import type {CityDefinition} from '@veduta/atlas/listedCity';

export const nagoya: CityDefinition = {
  placeId: '1856057',
  terrain: ['river'],
  houseKits: ['japanese', 'highRise'],
  landmarks: {
    castle: {
      lat: 35.186,
      lon: 136.899,
      name: {en: 'Nagoya Castle', es: 'Castillo de Nagoya', fr: 'Château de Nagoya', de: 'Burg Nagoya', it: 'Castello di Nagoya', pt: 'Castelo de Nagoia'},
    },
  },
  neighborhoods: [
    {name: 'Sakae', lat: 35.17, lon: 136.908, character: 'nightlife'},
    {name: 'Meieki', lat: 35.171, lon: 136.884, character: 'towers'},
    {name: 'Osu', lat: 35.159, lon: 136.902, character: 'oldTown'},
  ],
};
