import type {CityDefinition} from '@veduta/atlas/listedCity';

export const barretos: CityDefinition = {
  placeId: '3470451',
  terrain: [],
  houseKits: ['latinColonial'],
  landmarks: {
    rodeoArena: {lat: -20.508, lon: -48.594, name: {en: 'Parque do Peão'}},
  },
};
