import type {CityDefinition} from '@veduta/atlas/listedCity';

export const juazeiroDoNorte: CityDefinition = {
  placeId: '3397147',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    padreCicero: {lat: -7.18, lon: -39.33, name: {en: 'Padre Cícero Statue', pt: 'Estátua do Padre Cícero'}},
  },
};
