import type {CityDefinition} from '@veduta/atlas/listedCity';

export const malacca: CityDefinition = {
  placeId: '1734759',
  terrain: ['coast', 'river'],
  houseKits: ['southeastAsian'],
  streetLife: ['tourBoat'],
  landmarks: {
    christChurch: {lat: 2.194, lon: 102.249, name: {en: 'Christ Church'}},
  },
};
