import type {CityDefinition} from '@veduta/atlas/listedCity';

export const spokane: CityDefinition = {
  placeId: '5811696',
  terrain: ['river', 'hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    riverfrontPark: {lat: 47.662, lon: -117.419, name: {en: 'Pavilion and Clock Tower'}},
    countyCourthouse: {lat: 47.665, lon: -117.429, name: {en: 'Spokane County Courthouse'}},
  },
};
