import type {CityDefinition} from '@veduta/atlas/listedCity';

export const zamoraMexico: CityDefinition = {
  placeId: '3979802',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    guadalupeSanctuary: {lat: 19.984, lon: -102.279, name: {en: 'Santuario Guadalupano'}},
  },
};
