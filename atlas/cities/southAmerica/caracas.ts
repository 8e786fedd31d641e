import type {CityDefinition} from '@veduta/atlas/listedCity';

export const caracas: CityDefinition = {
  placeId: '3646738',
  terrain: ['mountains'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    parqueCentralTowers: {lat: 10.499, lon: -66.901, name: {en: 'Parque Central Towers', es: 'Torres de Parque Central'}},
    nationalPantheon: {lat: 10.513, lon: -66.913, name: {en: 'National Pantheon', es: 'Panteón Nacional'}},
  },
};
