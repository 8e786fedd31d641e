import type {CityDefinition} from '@veduta/atlas/listedCity';

export const abuja: CityDefinition = {
  placeId: '2352778',
  terrain: ['hills'],
  houseKits: ['african'],
  landmarks: {
    nationalMosque: {
      lat: 9.06,
      lon: 7.49,
      name: {en: 'National Mosque', es: 'Mezquita Nacional', fr: 'Mosquée nationale', de: 'Nationalmoschee', it: 'Moschea nazionale', pt: 'Mesquita Nacional'},
    },
    zumaRock: {lat: 9.13, lon: 7.234, name: {en: 'Zuma Rock'}},
  },
};
