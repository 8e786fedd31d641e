import type {CityDefinition} from '@veduta/atlas/listedCity';

export const eisenach: CityDefinition = {
  placeId: '2931574',
  terrain: ['hills'],
  houseKits: ['centralEuropean'],
  landmarks: {
    wartburg: {lat: 50.966, lon: 10.306, name: {en: 'Wartburg'}},
  },
};
