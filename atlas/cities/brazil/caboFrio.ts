import type {CityDefinition} from '@veduta/atlas/listedCity';

export const caboFrio: CityDefinition = {
  placeId: '3468615',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['latinColonial'],
  streetLife: ['sailboat'],
  landmarks: {
    saoMateusFort: {lat: -22.886, lon: -42.007, name: {en: 'Fort São Mateus', pt: 'Forte São Mateus'}},
  },
};
