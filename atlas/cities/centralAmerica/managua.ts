import type {CityDefinition} from '@veduta/atlas/listedCity';

export const managua: CityDefinition = {
  placeId: '3617763',
  terrain: ['lake', 'hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    oldCathedral: {lat: 12.156, lon: -86.271, name: {en: 'Old Cathedral', es: 'Antigua Catedral de Managua'}},
    newCathedral: {lat: 12.131, lon: -86.266, name: {en: 'Metropolitan Cathedral', es: 'Catedral Metropolitana'}},
  },
};
