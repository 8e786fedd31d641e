import type {CityDefinition} from '@veduta/atlas/listedCity';

export const toluca: CityDefinition = {
  placeId: '3515302',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    cathedral: {lat: 19.292, lon: -99.657, name: {en: 'Toluca Cathedral', es: 'Catedral de Toluca'}},
    nevadoDeToluca: {lat: 19.108, lon: -99.758, name: {en: 'Nevado de Toluca'}},
  },
};
