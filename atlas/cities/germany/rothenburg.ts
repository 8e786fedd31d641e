import type {CityDefinition} from '@veduta/atlas/listedCity';

export const rothenburg: CityDefinition = {
  placeId: '2844056',
  terrain: ['hills'],
  houseKits: ['centralEuropean'],
  landmarks: {
    ploenlein: {lat: 49.374, lon: 10.18, name: {en: 'Plönlein'}},
  },
};
