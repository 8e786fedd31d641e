import type {CityDefinition} from '@veduta/atlas/listedCity';

export const louisville: CityDefinition = {
  placeId: '4299276',
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['paddleSteamer'],
  landmarks: {
    churchillDowns: {lat: 38.203, lon: -85.77, name: {en: 'Churchill Downs'}},
    sluggerMuseum: {lat: 38.257, lon: -85.764, name: {en: 'Louisville Slugger Museum'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 38.254, lon: -85.759, character: 'towers'},
    {name: 'Old Louisville', lat: 38.23, lon: -85.762, character: 'oldTown'},
    {name: 'The Highlands', lat: 38.236, lon: -85.714, character: 'nightlife'},
  ],
};
