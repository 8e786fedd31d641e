import type {CityDefinition} from '@veduta/atlas/listedCity';

export const penzance: CityDefinition = {
  placeId: '2640377',
  terrain: ['coast'],
  hasBeach: true,
  houseKits: ['british'],
  streetLife: ['sailboat'],
  landmarks: {
    stMichaelsMount: {lat: 50.116, lon: -5.478, name: {en: 'St Michael’s Mount'}},
  },
};
