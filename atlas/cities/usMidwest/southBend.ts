import type {CityDefinition} from '@veduta/atlas/listedCity';

export const southBend: CityDefinition = {
  placeId: '4926563',
  terrain: ['river'],
  houseKits: ['northAmerican'],
  landmarks: {
    goldenDome: {lat: 41.703, lon: -86.239, name: {en: 'Golden Dome of Notre Dame'}},
    hesburghLibrary: {lat: 41.702, lon: -86.234, name: {en: 'Hesburgh Library'}},
  },
};
