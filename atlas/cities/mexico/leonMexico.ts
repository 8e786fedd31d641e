import type {CityDefinition} from '@veduta/atlas/listedCity';

export const leonMexico: CityDefinition = {
  placeId: '3998655',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    expiatoryTemple: {lat: 21.12, lon: -101.675, name: {en: 'Templo Expiatorio'}},
    arcoDeLaCalzada: {lat: 21.119, lon: -101.672, name: {en: 'Arco de la Calzada'}},
  },
};
