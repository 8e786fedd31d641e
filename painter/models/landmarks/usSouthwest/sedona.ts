import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const cathedralRock = createMountain({
  cover: 'dry',
  rock: 0xcc6840,
  treeLine: 6,
  isStratified: true,
  masses: [
    {
      shape: 'mesa',
      skyline: listPoints(
        [-42, 0],
        [-28, 10],
        [-24, 15],
        [-22, 31],
        [-11, 33],
        [-9, 19],
        [-6, 19],
        [-5, 31],
        [-2, 31],
        [-1, 19],
        [2, 19],
        [3, 29],
        [5, 29],
        [6, 19],
        [8, 20],
        [10, 35],
        [21, 32],
        [24, 16],
        [30, 9],
        [42, 0],
      ),
      depth: 32,
    },
  ],
});

export const holyCrossChapel = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcc4a0, accent: 0xc86840, glass: 0x405468, material: 'concrete'},
  volumes: {
    buttes: [
      {x: 7.6, z: 5, repeat: 'x', size: [15, 16], sides: 7, height: 6, taper: 0.8, facade: 'cliff', color: 'accent'},
      {height: 5, taper: 0.5, facade: 'cliff', color: 'accent'},
    ],
    ledge: [{z: -5, size: [26, 18], sides: 7, height: 9, taper: 0.7, facade: 'cliff', color: 'accent'}],
    chapel: [{y: 8, outline: listPoints([5.4, 0], [4, 17], [0, 17]), depth: 15}],
    glazing: [{y: 9, z: 7.5, outline: listPoints([4.4, 0], [3.3, 15], [0, 15]), depth: 0.3, color: 'glass'}],
    crossPost: [{y: 3, z: 8.2, size: [1.2, 1.6], height: 22}],
    crossArm: [{y: 19, z: 8.2, size: [8.6, 1.4], height: 1.2}],
  },
});
