import type {CityDefinition} from '@veduta/atlas/listedCity';

export const birminghamAlabama: CityDefinition = {
  placeId: '4049979',
  terrain: ['hills'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    vulcan: {lat: 33.492, lon: -86.796, name: {en: 'Vulcan'}},
    slossFurnaces: {lat: 33.521, lon: -86.791, name: {en: 'Sloss Furnaces'}},
  },
};
