import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rapidCity: CityDefinition = {
  placeId: '5768233',
  terrain: ['hills'],
  houseKits: ['northAmerican'],
  landmarks: {
    mountRushmore: {lat: 43.879, lon: -103.459, name: {en: 'Mount Rushmore', es: 'Monte Rushmore', it: 'Monte Rushmore', pt: 'Monte Rushmore', fr: 'Mont Rushmore'}},
  },
};
