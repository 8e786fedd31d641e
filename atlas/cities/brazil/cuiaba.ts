import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cuiaba: CityDefinition = {
  placeId: '3465038',
  terrain: ['river'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    arenaPantanal: {lat: -15.604, lon: -56.122, name: {en: 'Arena Pantanal'}},
  },
};
