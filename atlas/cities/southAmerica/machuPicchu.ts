import type {CityDefinition} from '@veduta/atlas/listedCity';

export const machuPicchu: CityDefinition = {
  placeId: '3935636',
  name: {en: 'Machu Picchu'},
  terrain: ['river', 'mountains'],
  isCarFree: true,
  houseKits: ['andean'],
  landmarks: {
    citadel: {lat: -13.163, lon: -72.545, name: {en: 'Machu Picchu'}},
  },
};
