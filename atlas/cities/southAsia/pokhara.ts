import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pokhara: CityDefinition = {
  placeId: '1282898',
  terrain: ['lake', 'mountains'],
  houseKits: ['himalayan'],
  landmarks: {
    machapuchare: {lat: 28.495, lon: 83.949, name: {en: 'Machapuchare'}},
    peacePagoda: {
      lat: 28.201,
      lon: 83.945,
      name: {en: 'World Peace Pagoda', es: 'Pagoda de la Paz', fr: 'Pagode de la Paix', de: 'Friedenspagode', it: 'Pagoda della Pace', pt: 'Pagode da Paz'},
    },
  },
};
