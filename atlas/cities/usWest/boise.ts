import type {CityDefinition} from '@veduta/atlas/listedCity';

export const boise: CityDefinition = {
  placeId: '5586437',
  terrain: ['river', 'mountains'],
  houseKits: ['northAmerican'],
  landmarks: {
    blueTurfStadium: {lat: 43.603, lon: -116.196, name: {en: 'The Blue'}},
    depot: {lat: 43.602, lon: -116.215, name: {en: 'Boise Depot'}},
  },
};
