import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const watPhraSiSanphet = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xc8c0b0, accent: 0xb87050},
  volumes: {
    terrace: [{size: [41, 15], height: 2, color: 'accent', facade: 'rampart'}],
    chedis: [
      {
        x: -13.4,
        y: 2,
        row: {count: 3, step: [13.4, 0, 0]},
        profile: listPoints([6, 0], [5.8, 2], [4.8, 2.2], [4.6, 5], [3.8, 5.4], [3.4, 9], [2.4, 10.6], [1.7, 10.8], [1.9, 12.6], [1.1, 13], [1.4, 14], [0, 24]),
      },
    ],
    porches: [{x: -13.4, y: 2, z: 5, row: {count: 3, step: [13.4, 0, 0]}, size: 3, height: 5.4, facade: 'belfry', bays: 1, roof: {type: 'concave', height: 3.6, color: 'wall'}}],
    brickColumns: [{x: -15, z: 11, row: {count: 6, step: [6, 0, 0]}, size: 1.2, sides: 8, height: 3.4, color: 'accent'}],
  },
});
