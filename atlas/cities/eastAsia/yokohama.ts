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
  neighborhoods: [
    {name: 'Minato Mirai', lat: 35.457, lon: 139.633, character: 'towers'},
    {name: 'Yamate', lat: 35.436, lon: 139.651, character: 'leafy'},
    {name: 'Noge', lat: 35.448, lon: 139.629, character: 'nightlife'},
    {name: 'Kannai', lat: 35.447, lon: 139.639, character: 'oldTown'},
  ],
};
