import type {CityDefinition} from '@veduta/atlas/listedCity';

export const pula: CityDefinition = {
  placeId: '3192224',
  terrain: ['coast'],
  houseKits: ['mediterranean'],
  streetLife: ['sailboat'],
  landmarks: {
    arena: {
      lat: 44.873,
      lon: 13.85,
      name: {en: 'Pula Arena', es: 'Anfiteatro de Pula', pt: 'Anfiteatro de Pula', fr: 'Amphithéâtre de Pula', de: 'Amphitheater Pula', it: 'Arena di Pola'},
    },
  },
};
