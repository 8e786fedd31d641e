import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const gateOfTheOrient = createBuilding({
  palette: {wall: 0xe4eaee, trim: 0xe4eaee, glass: 0x6ca0cc, material: 'metal'},
  volumes: {
    forecourt: [{size: [38, 17], plan: 'rounded', height: 0.8, color: 'granite'}],
    podium: [{x: 12, y: 0.8, repeat: 'x', size: [13, 13], plan: 'rounded', height: 5, facade: 'ribbons'}],
    legs: [
      {x: 10.4, y: 5.8, repeat: 'x', size: [8.4, 8], chamfer: 1.6, height: 20, shift: [-1.4, 0], facade: 'curtainWall', pattern: 'bands'},
      {height: 14, taper: [1.42, 1], shift: [-3, 0], facade: 'curtainWall', pattern: 'bands'},
    ],
    crown: [
      {
        y: 39.8,
        size: [24, 8.1],
        chamfer: 1.6,
        height: 9,
        taper: [0.94, 0.9],
        facade: 'curtainWall',
        pattern: 'bands',
        roof: {type: 'barrel', height: 3, size: [21, 7], color: 'glass'},
      },
    ],
    archRibs: [{z: 3.4, repeat: 'xz', path: listPoints([6.4, 5.8, 0], [5, 25.8, 0], [2.8, 34, 0], [0, 40.4, 0]), isSmooth: true, thickness: 1}],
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
