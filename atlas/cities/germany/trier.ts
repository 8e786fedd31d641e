import type {CityDefinition} from '@veduta/atlas/listedCity';

export const trier: CityDefinition = {
  placeId: '2821164',
  terrain: ['river', 'hills'],
  houseKits: ['centralEuropean'],
  landmarks: {
    portaNigra: {lat: 49.76, lon: 6.644, name: {en: 'Porta Nigra'}},
  },
};
