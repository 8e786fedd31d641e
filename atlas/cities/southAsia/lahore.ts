import type {CityDefinition} from '@veduta/atlas/listedCity';

export const lahore: CityDefinition = {
  placeId: '1172451',
  terrain: [],
  houseKits: ['southAsian'],
  streetLife: ['tukTuk', 'scooter'],
  landmarks: {
    badshahiMosque: {
      lat: 31.588,
      lon: 74.31,
      name: {en: 'Badshahi Mosque', es: 'Mezquita Badshahi', fr: 'Mosquée Badshahi', de: 'Badshahi-Moschee', it: 'Moschea Badshahi', pt: 'Mesquita Badshahi'},
    },
    minarEPakistan: {lat: 31.593, lon: 74.309, name: {en: 'Minar-e-Pakistan'}},
  },
};
