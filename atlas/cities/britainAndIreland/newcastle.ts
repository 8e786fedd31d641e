import type {CityDefinition} from '@veduta/atlas/listedCity';

export const newcastle: CityDefinition = {
  placeId: '2641673',
  terrain: ['river', 'hills'],
  houseKits: ['british'],
  landmarks: {
    tyneBridge: {lat: 54.968, lon: -1.606, name: {en: 'Tyne Bridge'}},
    greysMonument: {lat: 54.974, lon: -1.613, name: {en: 'Grey’s Monument'}},
  },
  neighborhoods: [
    {name: 'Grainger Town', lat: 54.972, lon: -1.613, character: 'oldTown'},
    {name: 'Quayside', lat: 54.97, lon: -1.602, character: 'waterfront'},
    {name: 'Ouseburn', lat: 54.975, lon: -1.591, character: 'nightlife'},
    {name: 'Jesmond', lat: 54.991, lon: -1.605, character: 'leafy'},
  ],
};
