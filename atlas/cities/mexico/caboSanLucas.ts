import type {CityDefinition} from '@veduta/atlas/listedCity';

export const caboSanLucas: CityDefinition = {
  placeId: '3985710',
  terrain: ['coast', 'hills'],
  hasBeach: true,
  houseKits: ['latinColonial'],
  streetLife: ['sailboat'],
  landmarks: {
    elArco: {lat: 22.876, lon: -109.894, name: {en: 'El Arco'}},
  },
};
