import type {CityDefinition} from '@veduta/atlas/listedCity';

export const maringa: CityDefinition = {
  placeId: '3457671',
  terrain: [],
  houseKits: ['latinColonial', 'highRise'],
  landmarks: {
    cathedral: {lat: -23.426, lon: -51.938, name: {en: 'Maringá Cathedral', pt: 'Catedral de Maringá', es: 'Catedral de Maringá'}},
  },
};
