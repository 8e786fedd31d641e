import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const worldTradeCenter = createBuilding({
  palette: {wall: 0xe4e8ec, glass: 0x6098b8, material: 'metal'},
  volumes: {
    podium: [{size: [30, 13], plan: 'rounded', height: 3, facade: 'ribbons'}],
    sails: [{x: 9, repeat: 'x', outline: listPoints([-4.6, 0], [5, 0], [4, 14], [1.6, 29], [-1.6, 43], [-4.6, 56]), depth: 6, facade: 'curtainWall', color: 'glass'}],
    skybridges: [{y: 15, row: {count: 3, step: [0, 9, 0]}, size: [9, 1.4], height: 1}],
    turbines: [{y: 15.5, z: 2.6, row: {count: 3, step: [0, 9, 0]}, outline: listPoints([0, -0.6], [3.4, -2], [0.5, 0.3], [0, 4]), depth: 0.5, color: 'white'}],
  },
});
