import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cordobaArgentina: CityDefinition = {
  placeId: '3860259',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    cathedral: {lat: -31.417, lon: -64.185, name: {en: 'Córdoba Cathedral', es: 'Catedral de Córdoba'}},
    capuchinChurch: {lat: -31.425, lon: -64.186, name: {en: 'Capuchin Church', es: 'Iglesia de los Capuchinos'}},
  },
};
