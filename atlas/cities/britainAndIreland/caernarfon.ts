import type {CityDefinition} from '@veduta/atlas/listedCity';

export const caernarfon: CityDefinition = {
  placeId: '2654092',
  terrain: ['coast', 'hills'],
  houseKits: ['british'],
  landmarks: {
    castle: {
      lat: 53.139,
      lon: -4.277,
      name: {en: 'Caernarfon Castle', es: 'Castillo de Caernarfon', fr: 'Château de Caernarfon', it: 'Castello di Caernarfon', pt: 'Castelo de Caernarfon'},
    },
  },
};
