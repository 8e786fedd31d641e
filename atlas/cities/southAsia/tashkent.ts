import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tashkent: CityDefinition = {
  placeId: '1512569',
  terrain: [],
  houseKits: ['easternEuropean', 'persian'],
  landmarks: {
    tvTower: {
      lat: 41.346,
      lon: 69.285,
      name: {en: 'Tashkent Tower', es: 'Torre de Tashkent', pt: 'Torre de Tashkent', fr: 'Tour de Tachkent', de: 'Fernsehturm', it: 'Torre di Tashkent'},
    },
    chorsuBazaar: {lat: 41.327, lon: 69.235, name: {en: 'Chorsu Bazaar', es: 'Bazar Chorsu', fr: 'Bazar Chorsu', it: 'Bazar Chorsu', pt: 'Bazar Chorsu', de: 'Chorsu-Basar'}},
  },
};
