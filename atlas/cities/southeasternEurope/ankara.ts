import type {CityDefinition} from '@veduta/atlas/listedCity';

export const ankara: CityDefinition = {
  placeId: '323786',
  terrain: ['hills'],
  houseKits: ['ottoman', 'highRise'],
  landmarks: {
    anitkabir: {lat: 39.925, lon: 32.837, name: {en: 'Anıtkabir'}},
    atakule: {lat: 39.886, lon: 32.856, name: {en: 'Atakule'}},
  },
};
