import type {CityDefinition} from '@veduta/atlas/listedCity';

export const bled: CityDefinition = {
  placeId: '3203925',
  terrain: ['lake', 'mountains'],
  houseKits: ['alpine'],
  landmarks: {
    islandChurch: {lat: 46.362, lon: 14.09, name: {en: 'Bled Island', es: 'Isla de Bled', fr: 'Île de Bled', de: 'Bleder Insel', it: 'Isola di Bled', pt: 'Ilha de Bled'}},
  },
};
