import type {CityDefinition} from '@veduta/atlas/listedCity';

export const plymouth: CityDefinition = {
  placeId: '2640194',
  terrain: ['coast'],
  houseKits: ['british'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    smeatonsTower: {lat: 50.364, lon: -4.142, name: {en: 'Smeaton’s Tower'}},
  },
  neighborhoods: [
    {name: 'The Hoe', lat: 50.365, lon: -4.143, character: 'waterfront'},
    {name: 'Barbican', lat: 50.367, lon: -4.135, character: 'oldTown'},
    {name: 'Mutley', lat: 50.383, lon: -4.134, character: 'nightlife'},
  ],
};
