import type {CityDefinition} from '@veduta/atlas/listedCity';

export const itu: CityDefinition = {
  placeId: '3460535',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    giantPayphone: {lat: -23.264, lon: -47.3, name: {en: 'Giant Payphone', pt: 'Orelhão de Itu'}},
  },
};
