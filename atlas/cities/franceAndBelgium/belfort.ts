import type {CityDefinition} from '@veduta/atlas/listedCity';

export const belfort: CityDefinition = {
  placeId: '3033791',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean'],
  landmarks: {
    lion: {
      lat: 47.637,
      lon: 6.865,
      name: {en: 'Lion of Belfort', fr: 'Lion de Belfort', de: 'Löwe von Belfort', es: 'León de Belfort', it: 'Leone di Belfort', pt: 'Leão de Belfort'},
    },
  },
};
