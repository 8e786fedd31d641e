import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cachoeiroDeItapemirim: CityDefinition = {
  placeId: '3468376',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    itabiraPeak: {lat: -20.845, lon: -41.064, name: {en: 'Itabira Peak', pt: 'Pico do Itabira'}},
  },
};
