import type {CityDefinition} from '@veduta/atlas/listedCity';

export const colmar: CityDefinition = {
  placeId: '3024297',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean'],
  landmarks: {
    littleVenice: {
      lat: 48.074,
      lon: 7.359,
      name: {en: 'Little Venice', fr: 'Petite Venise', de: 'Klein-Venedig', es: 'Pequeña Venecia', it: 'Piccola Venezia', pt: 'Pequena Veneza'},
    },
  },
};
