import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const archOfAugustus = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe4dcc8, accent: 0xb87858},
  volumes: {
    arch: [
      {size: [16, 4.6], height: 15, facade: 'gate', opening: [0.58, 0.78]},
      {height: 4, color: 'accent', pattern: 'ashlar', hasCornice: false},
    ],
    merlons: [{on: 'arch', x: -7.2, z: 1.8, row: {count: 7, step: [2.4, 0, 0]}, outline: listPoints([0.75, 0], [0.75, 2.4], [0, 1.7]), depth: 1, color: 'accent'}],
    wallStumps: [{x: 10, repeat: 'x', size: [4.4, 4], height: 6, slope: -4, color: 'accent', hasCornice: false}],
  },
  features: [
    {type: 'column', on: 'arch', size: [1.3, 13.6], x: [-6, 6]},
    {type: 'pediment', on: 'arch', size: [11, 2.6], y: 15},
  ],
});
