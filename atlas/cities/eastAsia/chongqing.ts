import type {CityDefinition} from '@veduta/atlas/listedCity';

export const chongqing: CityDefinition = {
  placeId: '1814906',
  terrain: ['river', 'hills'],
  houseKits: ['chinese', 'highRise'],
  streetLife: ['yellowTaxi', 'tourBoat'],
  landmarks: {
    hongyaCave: {lat: 29.565, lon: 106.575, name: {en: 'Hongya Cave', es: 'Hongyadong', fr: 'Hongyadong', de: 'Hongyadong', it: 'Hongyadong', pt: 'Hongyadong'}},
    rafflesCity: {lat: 29.568, lon: 106.584, name: {en: 'Raffles City'}},
  },
};
