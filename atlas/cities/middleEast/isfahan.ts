import type {CityDefinition} from '@veduta/atlas/listedCity';

export const isfahan: CityDefinition = {
  placeId: '418863',
  terrain: ['river'],
  houseKits: ['persian'],
  landmarks: {
    shahMosque: {
      lat: 32.655,
      lon: 51.678,
      name: {en: 'Shah Mosque', es: 'Mezquita del Shah', fr: 'Mosquée du Chah', de: 'Königsmoschee', it: 'Moschea dello Scià', pt: 'Mesquita do Xá'},
    },
    khajuBridge: {lat: 32.637, lon: 51.683, name: {en: 'Khaju Bridge', es: 'Puente Khaju', fr: 'Pont Khadjou', de: 'Chadschu-Brücke', it: 'Ponte Khaju', pt: 'Ponte Khaju'}},
  },
};
