import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bandung: CityDefinition = {
  placeId: '1650357',
  terrain: ['mountains'],
  houseKits: ['southeastAsian'],
  streetLife: ['scooter', 'minibus'],
  landmarks: {
    gedungSate: {lat: -6.902, lon: 107.619, name: {en: 'Gedung Sate'}},
  },
};
