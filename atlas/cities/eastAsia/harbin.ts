import type {CityDefinition} from '@veduta/atlas/listedCity';

export const harbin: CityDefinition = {
  placeId: '2037013',
  terrain: ['river'],
  houseKits: ['easternEuropean', 'highRise'],
  landmarks: {
    stSophiaCathedral: {
      lat: 45.768,
      lon: 126.621,
      name: {
        en: 'Saint Sophia Cathedral',
        es: 'Catedral de Santa Sofía',
        fr: 'Cathédrale Sainte-Sophie',
        de: 'Sophienkathedrale',
        it: 'Cattedrale di Santa Sofia',
        pt: 'Catedral de Santa Sofia',
      },
    },
  },
};
