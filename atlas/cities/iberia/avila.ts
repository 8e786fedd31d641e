import type {CityDefinition} from '@veduta/atlas/listedCity';

export const avila: CityDefinition = {
  placeId: '3129136',
  terrain: ['hills'],
  houseKits: ['mediterranean'],
  landmarks: {
    walls: {
      lat: 40.656,
      lon: -4.697,
      name: {en: 'Walls of Ávila', es: 'Muralla de Ávila', fr: 'Remparts d’Ávila', de: 'Stadtmauer von Ávila', it: 'Mura di Ávila', pt: 'Muralha de Ávila'},
    },
  },
};
