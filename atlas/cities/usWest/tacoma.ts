import type {CityDefinition} from '@veduta/atlas/listedCity';

export const tacoma: CityDefinition = {
  placeId: '5812944',
  terrain: ['coast', 'hills'],
  houseKits: ['northAmerican'],
  streetLife: ['ferry'],
  landmarks: {
    tacomaDome: {lat: 47.237, lon: -122.427, name: {en: 'Tacoma Dome'}},
    museumOfGlass: {lat: 47.246, lon: -122.434, name: {en: 'Museum of Glass'}},
  },
};
