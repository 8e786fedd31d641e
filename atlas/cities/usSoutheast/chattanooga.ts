import type {CityDefinition} from '@veduta/atlas/listedCity';

export const chattanooga: CityDefinition = {
  placeId: '4612862',
  terrain: ['river', 'mountains'],
  houseKits: ['northAmerican'],
  landmarks: {
    tennesseeAquarium: {lat: 35.056, lon: -85.311, name: {en: 'Tennessee Aquarium'}},
    walnutStreetBridge: {lat: 35.058, lon: -85.307, name: {en: 'Walnut Street Bridge'}},
  },
};
