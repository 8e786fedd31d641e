import type {CityDefinition} from '@veduta/atlas/listedCity';

export const papantla: CityDefinition = {
  placeId: '3521922',
  name: {en: 'Papantla'},
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    pyramidOfTheNiches: {lat: 20.448, lon: -97.378, name: {en: 'El Tajín'}},
    voladores: {lat: 20.447, lon: -97.322, name: {en: 'Voladores de Papantla'}},
  },
};
