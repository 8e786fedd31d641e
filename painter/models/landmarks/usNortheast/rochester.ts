import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const timesSquareBuilding = createBuilding({
  palette: {wall: 0xdcd0b8, accent: 0x8c98a0},
  volumes: {
    tower: [
      {size: [15, 13], height: 21, facade: 'piers'},
      {size: [11, 10], height: 5, facade: 'piers'},
      {size: 6.4, height: 4, facade: 'piers'},
      {size: 3.6, sides: 8, height: 3.4, facade: 'fins', color: 'accent'},
    ],
    wings: [{y: 30, repeat: 4, outline: listPoints([-0.1, 0], [2.8, 0], [4.4, 5], [5.6, 14], [3.6, 11], [1.8, 5]), depth: 0.6, color: 'accent'}],
  },
  features: [{type: 'portal', on: 'tower', size: [3.6, 5.4]}],
});
