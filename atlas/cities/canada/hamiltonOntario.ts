import type {CityDefinition} from '@veduta/atlas/listedCity';

export const hamiltonOntario: CityDefinition = {
  placeId: '5969782',
  terrain: ['lake', 'hills'],
  houseKits: ['northAmerican', 'highRise'],
  landmarks: {
    dundurnCastle: {lat: 43.269, lon: -79.884, name: {en: 'Dundurn Castle', fr: 'Château Dundurn'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 43.256, lon: -79.869, character: 'towers'},
    {name: 'Westdale', lat: 43.262, lon: -79.905, character: 'leafy'},
    {name: 'North End', lat: 43.272, lon: -79.859, character: 'waterfront'},
    {name: 'Durand', lat: 43.25, lon: -79.877, character: 'oldTown'},
  ],
};
