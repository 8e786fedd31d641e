import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const gateOfTheOrient = createBuilding({
  palette: {wall: 0xd8e0e4, glass: 0x80acd0, material: 'metal'},
  volumes: {
    podium: [{x: 13, repeat: 'x', size: [12, 13], plan: 'rounded', height: 3.6, facade: 'ribbons'}],
    arch: [{outline: listPoints([0, 39], [2.4, 36], [4.6, 27], [6, 14], [6.6, 0], [15, 0], [13.4, 26], [11.6, 49], [10, 51], [0, 51]), depth: 7, facade: 'curtainWall'}],
  },
});

export const tigerHillPagoda = createBuilding({
  isSacred: true,
  hill: {height: 7, cover: 'forest', summitRadius: 9},
  palette: {wall: 0xc4ac88, roof: 0x8c8070, arch: 'ogee'},
  volumes: {
    pagoda: [
      {roll: -3.5, y: -0.3, size: 9.4, sides: 8, height: 3.3, tiers: 7, shrink: 0.935, facade: 'belfry', bays: 8, roof: {type: 'slab', height: 0.7}},
      {height: 0, roof: {type: 'pyramid', height: 2}},
    ],
  },
});
