import type {CityDefinition} from '@veduta/atlas/listedCity';

export const voltaRedonda: CityDefinition = {
  placeId: '3444876',
  name: {en: 'Volta Redonda'},
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    steelworks: {lat: -22.514, lon: -44.11, name: {en: 'Presidente Vargas Steelworks', pt: 'Usina Presidente Vargas'}},
  },
};
