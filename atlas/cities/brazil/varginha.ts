import type {CityDefinition} from '@veduta/atlas/listedCity';

export const varginha: CityDefinition = {
  placeId: '3445487',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    spaceshipWaterTower: {lat: -21.559, lon: -45.44, name: {en: 'Varginha Spaceship', pt: 'Nave Espacial de Varginha'}},
  },
};
