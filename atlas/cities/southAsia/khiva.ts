import type {CityDefinition} from '@veduta/atlas/listedCity';

export const khiva: CityDefinition = {
  placeId: '1513604',
  name: {en: 'Khiva', es: 'Jiva', de: 'Chiwa'},
  terrain: [],
  houseKits: ['persian'],
  landmarks: {
    kaltaMinor: {lat: 41.378, lon: 60.358, name: {en: 'Kalta Minor'}},
  },
};
