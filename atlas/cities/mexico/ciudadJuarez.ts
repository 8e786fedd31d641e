import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ciudadJuarez: CityDefinition = {
  placeId: '4013708',
  terrain: ['river', 'hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    laEquis: {lat: 31.759, lon: -106.441, name: {en: 'La Equis'}},
  },
};
