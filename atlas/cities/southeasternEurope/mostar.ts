import type {CityDefinition} from '@veduta/atlas/listedCity';

export const mostar: CityDefinition = {
  placeId: '3194828',
  terrain: ['river', 'mountains'],
  houseKits: ['ottoman'],
  landmarks: {
    stariMost: {lat: 43.337, lon: 17.815, name: {en: 'Stari Most'}},
  },
};
