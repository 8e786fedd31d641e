import type {CityDefinition} from '@veduta/atlas/listedCity';

export const yokohama: CityDefinition = {
  placeId: '1848354',
  terrain: ['coast'],
  houseKits: ['japanese', 'highRise'],
  streetLife: ['ferry'],
  landmarks: {
    minatoMirai: {lat: 35.455, lon: 139.632, name: {en: 'Minato Mirai'}},
    chinatownGate: {lat: 35.443, lon: 139.644, name: {en: 'Chinatown', es: 'Barrio chino', fr: 'Quartier chinois'}},
  },
};
