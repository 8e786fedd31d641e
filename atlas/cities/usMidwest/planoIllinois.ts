import type {CityDefinition} from '@veduta/atlas/listedCity';

export const planoIllinois: CityDefinition = {
  placeId: '4906143',
  terrain: ['river'],
  houseKits: ['northAmerican'],
  landmarks: {
    farnsworthHouse: {lat: 41.635, lon: -88.536, name: {en: 'Farnsworth House', es: 'Casa Farnsworth'}},
  },
};
