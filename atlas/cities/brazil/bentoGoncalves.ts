import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bentoGoncalves: CityDefinition = {
  placeId: '3470073',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    wineBarrelGate: {lat: -29.172, lon: -51.535, name: {en: 'Pipa Pórtico'}},
  },
};
