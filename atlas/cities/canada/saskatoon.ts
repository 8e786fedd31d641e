import type {CityDefinition} from '@veduta/atlas/listedCity';

export const saskatoon: CityDefinition = {
  placeId: '6141256',
  terrain: ['river'],
  houseKits: ['northAmerican'],
  landmarks: {
    bessborough: {lat: 52.126, lon: -106.659, name: {en: 'The Bessborough'}},
  },
};
