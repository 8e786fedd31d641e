import type {CityDefinition} from '@veduta/atlas/listedCity';

export const teresopolis: CityDefinition = {
  placeId: '3446606',
  terrain: ['hills'],
  houseKits: ['latinColonial'],
  landmarks: {
    dedoDeDeus: {lat: -22.488, lon: -43.004, name: {en: 'Dedo de Deus'}},
  },
};
