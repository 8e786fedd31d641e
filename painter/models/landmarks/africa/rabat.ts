import {createBuilding} from '@veduta/painter/models/archetypes';

export const hassanTower = createBuilding({
  isSacred: true,
  palette: {wall: 0xd09468, arch: 'pointed'},
  volumes: {
    tower: [{z: -8, size: 10, height: 28, pattern: 'ashlar', hasCornice: false}],
    innerColumns: [{x: 2.6, repeat: 'x', row: {count: 4, step: [0, 0, 4.4]}, size: 1.3, sides: 10, height: 4, color: 0xe4d4b8, hasCornice: false}],
    middleColumns: [{x: 7.6, repeat: 'x', row: {count: 4, step: [0, 0, 4.4]}, size: 1.3, sides: 10, height: 3, color: 0xe4d4b8, hasCornice: false}],
    outerColumns: [{x: 12.6, repeat: 'x', row: {count: 4, step: [0, 0, 4.4]}, size: 1.3, sides: 10, height: 3.6, color: 0xe4d4b8, hasCornice: false}],
  },
  features: [
    {type: 'latticePanel', on: 'tower', size: [7, 8], y: 19, faces: 'all'},
    {type: 'archedWindow', on: 'tower', size: [1.2, 2.4], y: [5, 9.6], faces: 'all'},
    {type: 'panel', on: 'tower', size: [10.2, 0.4], y: [13, 18.4, 27.4], faces: 'all'},
    {type: 'niche', on: 'tower', size: [2, 4], x: [-2.4, 0, 2.4], y: 14, faces: 'all'},
  ],
});
