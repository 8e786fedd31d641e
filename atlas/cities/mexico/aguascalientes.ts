import type {CityDefinition} from '@veduta/atlas/listedCity';

export const aguascalientes: CityDefinition = {
  placeId: '4019233',
  terrain: [],
  houseKits: ['latinColonial'],
  landmarks: {
    sanAntonioTemple: {lat: 21.886, lon: -102.292, name: {en: 'Templo de San Antonio'}},
  },
  neighborhoods: [
    {name: 'Centro', lat: 21.881, lon: -102.296, character: 'oldTown'},
    {name: 'San Marcos', lat: 21.879, lon: -102.305, character: 'nightlife'},
  ],
};
