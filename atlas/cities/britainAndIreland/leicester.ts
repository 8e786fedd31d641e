import type {CityDefinition} from '@veduta/atlas/listedCity';

export const leicester: CityDefinition = {
  placeId: '2644668',
  terrain: ['river'],
  houseKits: ['british'],
  landmarks: {
    spaceCenter: {lat: 52.654, lon: -1.132, name: {en: 'National Space Centre'}},
    clockTower: {lat: 52.637, lon: -1.133, name: {en: 'Haymarket Memorial Clock Tower'}},
  },
  neighborhoods: [
    {name: 'Old Town', lat: 52.635, lon: -1.137, character: 'oldTown'},
    {name: 'Cultural Quarter', lat: 52.636, lon: -1.127, character: 'nightlife'},
    {name: 'Clarendon Park', lat: 52.617, lon: -1.116, character: 'leafy'},
  ],
};
