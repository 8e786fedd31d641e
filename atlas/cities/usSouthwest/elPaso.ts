import type {CityDefinition} from '@veduta/atlas/listedCity';

export const elPaso: CityDefinition = {
  placeId: '5520993',
  terrain: ['river', 'hills'],
  houseKits: ['southwestern', 'highRise'],
  landmarks: {
    mountainStar: {lat: 31.789, lon: -106.482, name: {en: 'Star on the Mountain', es: 'Estrella de la Montaña'}},
  },
};
