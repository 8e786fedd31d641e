import type {CityDefinition} from '@veduta/atlas/listedCity';

export const sheffield: CityDefinition = {
  placeId: '2638077',
  terrain: ['hills'],
  houseKits: ['british'],
  streetLife: ['blueTram', 'doubleDeckerBus'],
  landmarks: {
    townHall: {lat: 53.38, lon: -1.47, name: {en: 'Sheffield Town Hall and Winter Garden'}},
  },
  neighborhoods: [
    {name: 'City Centre', lat: 53.38, lon: -1.47, character: 'oldTown'},
    {name: 'Kelham Island', lat: 53.389, lon: -1.472, character: 'nightlife'},
    {name: 'Broomhill', lat: 53.378, lon: -1.499, character: 'leafy'},
    {name: 'Nether Edge', lat: 53.359, lon: -1.487, character: 'leafy'},
  ],
};
