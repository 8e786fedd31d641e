import type {CityDefinition} from '@veduta/atlas/listedCity';

export const aguascalientes: CityDefinition = {
  placeId: '4019233',
  terrain: [],
  houseKits: ['latinColonial'],
  landmarks: {
    sanAntonioTemple: {lat: 21.886, lon: -102.292, name: {en: 'Templo de San Antonio'}},
  },
};
