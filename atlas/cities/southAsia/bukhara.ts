import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bukhara: CityDefinition = {
  placeId: '1217662',
  terrain: [],
  houseKits: ['persian'],
  landmarks: {
    kalyanMinaret: {
      lat: 39.776,
      lon: 64.415,
      name: {en: 'Kalyan Minaret', es: 'Minarete Kalyan', pt: 'Minarete Kalyan', fr: 'Minaret Kalon', de: 'Kalon-Minarett', it: 'Minareto Kalyan'},
    },
    chorMinor: {lat: 39.775, lon: 64.427, name: {en: 'Chor Minor'}},
  },
};
