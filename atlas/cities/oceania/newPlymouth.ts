import type {CityDefinition} from '@veduta/atlas/listedCity';

export const newPlymouth: CityDefinition = {
  placeId: '2186239',
  terrain: ['coast', 'hills'],
  houseKits: ['australian'],
  landmarks: {
    taranaki: {lat: -39.296, lon: 174.064, name: {en: 'Mount Taranaki', es: 'Monte Taranaki', it: 'Monte Taranaki', pt: 'Monte Taranaki', fr: 'Mont Taranaki'}},
  },
};
