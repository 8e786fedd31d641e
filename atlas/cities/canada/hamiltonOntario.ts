import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hamiltonOntario: CityDefinition = {
  placeId: '5969782',
  terrain: ['lake', 'hills'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    dundurnCastle: {lat: 43.269, lon: -79.884, name: {en: 'Dundurn Castle', fr: 'Château Dundurn'}},
  },
};
