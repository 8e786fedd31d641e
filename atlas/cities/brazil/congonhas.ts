import type {CityDefinition} from '@veduta/atlas/listedCity';

export const congonhas: CityDefinition = {
  placeId: '3465671',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    bomJesusSanctuary: {lat: -20.508, lon: -43.861, name: {en: 'Sanctuary of Bom Jesus', pt: 'Santuário do Bom Jesus de Matosinhos'}},
  },
};
