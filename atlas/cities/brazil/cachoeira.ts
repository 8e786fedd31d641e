import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cachoeira: CityDefinition = {
  placeId: '3468535',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    domPedroBridge: {lat: -12.603, lon: -38.969, name: {en: 'Dom Pedro II Bridge', pt: 'Ponte Dom Pedro II'}},
  },
};
