import type {CityDefinition} from '@veduta/atlas/listedCity';

export const desMoines: CityDefinition = {
  placeId: '4853828',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    stateCapitol: {lat: 41.591, lon: -93.604, name: {en: 'Iowa State Capitol', es: 'Capitolio de Iowa'}},
    grandAvenueTower: {lat: 41.587, lon: -93.629, name: {en: '801 Grand'}},
  },
};
