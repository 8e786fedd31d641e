import type {CityDefinition} from '@veduta/atlas/listedCity';

export const araxa: CityDefinition = {
  placeId: '3471691',
  terrain: ['lake', 'hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    grandeHotel: {lat: -19.648, lon: -46.949, name: {en: 'Grande Hotel'}},
  },
};
