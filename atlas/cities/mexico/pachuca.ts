import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pachuca: CityDefinition = {
  placeId: '3522210',
  name: {en: 'Pachuca'},
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    monumentalClock: {lat: 20.128, lon: -98.732, name: {en: 'Monumental Clock', es: 'Reloj Monumental'}},
  },
};
