import type {CityDefinition} from '@veduta/atlas/listedCity';

export const villahermosa: CityDefinition = {
  placeId: '3514670',
  terrain: ['river', 'lake'],
  houseKits: ['latinColonial'],
  landmarks: {
    olmecHead: {lat: 18.002, lon: -92.934, name: {en: 'La Venta Olmec Head', es: 'Cabeza olmeca de La Venta'}},
    cathedral: {lat: 17.989, lon: -92.928, name: {en: 'Villahermosa Cathedral', es: 'Catedral del Señor de Tabasco'}},
  },
};
