import type {CityDefinition} from '@veduta/atlas/listedCity';

export const portsmouth: CityDefinition = {
  placeId: '2639996',
  terrain: ['coast'],
  houseKits: ['british'],
  streetLife: ['ferry', 'sailboat'],
  landmarks: {
    spinnakerTower: {lat: 50.796, lon: -1.109, name: {en: 'Spinnaker Tower'}},
    hmsVictory: {lat: 50.802, lon: -1.11, name: {en: 'HMS Victory'}},
  },
  neighborhoods: [
    {name: 'Gunwharf Quays', lat: 50.795, lon: -1.106, character: 'waterfront'},
    {name: 'Old Portsmouth', lat: 50.79, lon: -1.104, character: 'oldTown'},
    {name: 'Southsea', lat: 50.784, lon: -1.085, character: 'nightlife'},
  ],
};
