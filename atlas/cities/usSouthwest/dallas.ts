import type {CityDefinition} from '@veduta/atlas/listedCity';

export const dallas: CityDefinition = {
  placeId: '4684888',
  name: {en: 'Dallas'},
  terrain: ['river'],
  houseKits: ['northAmerican', 'highRise'],
  streetLife: ['yellowTram'],
  landmarks: {
    reunionTower: {lat: 32.775, lon: -96.809, name: {en: 'Reunion Tower'}},
    margaretHuntHillBridge: {
      lat: 32.78,
      lon: -96.822,
      name: {en: 'Margaret Hunt Hill Bridge', es: 'Puente Margaret Hunt Hill', fr: 'Pont Margaret Hunt Hill', it: 'Ponte Margaret Hunt Hill', pt: 'Ponte Margaret Hunt Hill'},
    },
    oldRedCourthouse: {lat: 32.779, lon: -96.807, name: {en: 'Old Red Courthouse'}},
  },
  neighborhoods: [
    {name: 'Downtown', lat: 32.781, lon: -96.799, character: 'towers'},
    {name: 'Deep Ellum', lat: 32.784, lon: -96.783, character: 'nightlife'},
    {name: 'Uptown', lat: 32.8, lon: -96.802, character: 'towers'},
    {name: 'Bishop Arts District', lat: 32.749, lon: -96.828, character: 'oldTown'},
    {name: 'West End', lat: 32.781, lon: -96.807, character: 'oldTown'},
    {name: 'Arts District', lat: 32.79, lon: -96.798, character: 'towers'},
    {name: 'Oak Lawn', lat: 32.811, lon: -96.811, character: 'nightlife'},
    {name: 'Lower Greenville', lat: 32.816, lon: -96.77, character: 'nightlife'},
    {name: 'Lakewood', lat: 32.82, lon: -96.742, character: 'leafy'},
    {name: 'Preston Hollow', lat: 32.882, lon: -96.808, character: 'leafy'},
    {name: 'Kessler Park', lat: 32.762, lon: -96.845, character: 'leafy'},
  ],
};
