import type {CityDefinition} from '@veduta/atlas/listedCity';

export const canela: CityDefinition = {
  placeId: '3467530',
  terrain: ['hills'],
  houseKits: ['alpine'],
  landmarks: {
    stoneCathedral: {lat: -29.364, lon: -50.809, name: {en: 'Stone Cathedral', pt: 'Catedral de Pedra'}},
  },
};
