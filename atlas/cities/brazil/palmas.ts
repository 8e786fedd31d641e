import type {CityDefinition} from '@veduta/atlas/listedCity';

export const palmas: CityDefinition = {
  placeId: '3474574',
  terrain: ['lake', 'hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    araguaiaPalace: {lat: -10.184, lon: -48.334, name: {en: 'Araguaia Palace', pt: 'Palácio Araguaia'}},
  },
};
