import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const bastille = createBuilding({
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0xccc4b0, glass: 0x78b0d0},
  volumes: {
    crag: [{x: -9, z: -3, part: 'rock', size: [26, 24], height: 18}],
    fort: [
      {x: -9, y: 17.6, z: -3, size: [15, 11], height: 3, facade: 'rampart'},
      {size: [12, 7], height: 4.6, facade: 'loggia', roof: {type: 'slab', height: 0.4, color: 'lawn'}, flag: 'FR'},
    ],
    station: [{x: 19, z: -4, size: 6, height: 7, facade: 'curtainWall', roof: {type: 'slab', height: 0.5}}],
    cable: [{path: listPoints([-4, 27, 0], [19, 8, -4]), thickness: 0.3, color: 'dark'}],
    upperPylon: [{x: -4, y: 20, size: 1.4, height: 7, facade: 'lattice', color: 'steel'}],
    bubbles: [
      {x: 2, y: 17.6, z: -1, row: {count: 5, step: [2.8, -2.31, -0.49]}, profile: listPoints([0, 0], [1.2, 0.4], [1.6, 1.3]), color: 'steel'},
      {profile: listPoints([1.6, 0], [1.4, 1], [0.6, 1.7]), color: 'glass'},
      {size: 0.5, sides: 6, height: 1.4, color: 0xd04040},
    ],
  },
});
