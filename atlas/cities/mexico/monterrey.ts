import type {CityDefinition} from '@veduta/atlas/listedCity';

export const monterrey: CityDefinition = {
  placeId: '3995465',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    cerroDeLaSilla: {lat: 25.632, lon: -100.233, name: {en: 'Cerro de la Silla'}},
    faroDelComercio: {lat: 25.666, lon: -100.31, name: {en: 'Faro del Comercio'}},
    puenteDeLaUnidad: {lat: 25.669, lon: -100.381, name: {en: 'Puente de la Unidad'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: 25.672, lon: -100.314, character: 'towers'},
    {name: 'Barrio Antiguo', lat: 25.667, lon: -100.306, character: 'nightlife'},
    {name: 'Obispado', lat: 25.676, lon: -100.345, character: 'leafy'},
  ],
};
