import type {CityDefinition} from '@veduta/atlas/listedCity';

export const astana: CityDefinition = {
  placeId: '1526273',
  name: {en: 'Astana', es: 'Astaná'},
  terrain: ['river'],
  houseKits: ['easternEuropean', 'highRise'],
  landmarks: {
    baiterek: {lat: 51.128, lon: 71.43, name: {en: 'Baiterek', fr: 'Baïterek', de: 'Bajterek'}},
    khanShatyr: {lat: 51.132, lon: 71.404, name: {en: 'Khan Shatyr'}},
  },
};
