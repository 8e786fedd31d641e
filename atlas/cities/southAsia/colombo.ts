import type {CityDefinition} from '@veduta/atlas/listedCity';

export const colombo: CityDefinition = {
  placeId: '1248991',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['southIndian', 'highRise'],
  streetLife: ['tukTuk'],
  landmarks: {
    lotusTower: {lat: 6.927, lon: 79.858, name: {en: 'Lotus Tower', es: 'Torre del Loto', it: 'Torre del Loto', fr: 'Tour du Lotus', de: 'Lotusturm', pt: 'Torre de Lótus'}},
    redMosque: {lat: 6.938, lon: 79.852, name: {en: 'Red Mosque', es: 'Mezquita Roja', fr: 'Mosquée rouge', de: 'Rote Moschee', it: 'Moschea Rossa', pt: 'Mesquita Vermelha'}},
  },
};
