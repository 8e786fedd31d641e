import type {CityDefinition} from '@veduta/atlas/listedCity';

export const djenne: CityDefinition = {
  placeId: '2458589',
  terrain: ['river'],
  houseKits: ['sahelian'],
  landmarks: {
    greatMosque: {
      lat: 13.905,
      lon: -4.555,
      name: {
        en: 'Great Mosque of Djenné',
        es: 'Gran Mezquita de Djenné',
        fr: 'Grande Mosquée de Djenné',
        de: 'Große Moschee von Djenné',
        it: 'Grande moschea di Djenné',
        pt: 'Grande Mesquita de Djenné',
      },
    },
  },
};
