import type {CityDefinition} from '@veduta/atlas/listedCity';

export const cobh: CityDefinition = {
  placeId: '2965260',
  terrain: ['coast', 'hills'],
  houseKits: ['british'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    stColmansCathedral: {lat: 51.852, lon: -8.294, name: {en: 'St Colman’s Cathedral'}},
  },
};
