import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sanMiguelDeAllende: CityDefinition = {
  placeId: '3985344',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    parroquia: {lat: 20.914, lon: -100.744, name: {en: 'Parroquia de San Miguel Arcángel'}},
  },
};
