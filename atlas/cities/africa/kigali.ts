import type {CityDefinition} from '@veduta/atlas/listedCity';

export const kigali: CityDefinition = {
  placeId: '202061',
  terrain: ['hills'],
  houseKits: ['african'],
  streetLife: ['scooter'],
  landmarks: {
    conventionCenter: {lat: -1.955, lon: 30.094, name: {en: 'Kigali Convention Centre'}},
  },
};
