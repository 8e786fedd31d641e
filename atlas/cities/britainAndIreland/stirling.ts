import type {CityDefinition} from '@veduta/atlas/listedCity';

export const stirling: CityDefinition = {
  placeId: '2636910',
  terrain: ['river', 'hills'],
  houseKits: ['scottish'],
  landmarks: {
    wallaceMonument: {
      lat: 56.139,
      lon: -3.918,
      name: {en: 'Wallace Monument', es: 'Monumento a Wallace', it: 'Monumento a Wallace', pt: 'Monumento a Wallace', fr: 'Monument Wallace'},
    },
  },
};
