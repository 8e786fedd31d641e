import type {CityDefinition} from '@veduta/atlas/listedCity';

export const yangon: CityDefinition = {
  placeId: '1298824',
  terrain: ['river'],
  houseKits: ['southeastAsian'],
  landmarks: {
    shwedagonPagoda: {
      lat: 16.798,
      lon: 96.15,
      name: {en: 'Shwedagon Pagoda', es: 'Pagoda Shwedagon', it: 'Pagoda Shwedagon', fr: 'Pagode Shwedagon', pt: 'Pagode Shwedagon', de: 'Shwedagon-Pagode'},
    },
    karaweik: {
      lat: 16.793,
      lon: 96.168,
      name: {en: 'Karaweik Palace', es: 'Palacio Karaweik', fr: 'Palais Karaweik', de: 'Karaweik-Palast', it: 'Palazzo Karaweik', pt: 'Palácio Karaweik'},
    },
  },
};
