import {createBuilding} from '@veduta/painter/models/archetypes';

export const stateCapitol = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8e0cc},
  volumes: {
    chambers: [{size: [34, 12], height: 7, facade: 'pilasters'}],
    tower: [
      {z: 1, size: [13, 13], height: 9},
      {size: 9.6, height: 32, facade: 'piers'},
      {size: 8.4, chamfer: 1.2, height: 5, facade: 'piers', corners: 'statues'},
      {size: 6.2, sides: 8, height: 6, facade: 'arches'},
      {size: 4.2, height: 2},
      {size: 1.8, height: 3, color: 'steel', finial: 'beacon'},
    ],
  },
  features: [
    {type: 'portal', on: 'tower', size: [3, 6], y: 3},
    {type: 'stairs', on: 'tower', size: [12, 3]},
  ],
});

export const oldStateCapitol = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf4eee4, arch: 'pointed'},
  volumes: {
    hall: [{size: [28, 14], height: 10, facade: 'arches', rows: 2, parapet: 'battlements'}],
    center: [{size: [10, 15], height: 14, parapet: 'battlements'}],
    towers: [{x: 5, z: 7.6, repeat: 'x', size: 4, sides: 8, height: 19, facade: 'slits', parapet: 'machicolations'}],
    cornerTowers: [{x: 13.6, z: 6.6, repeat: 'xz', size: 2.6, height: 12.4, parapet: 'battlements'}],
  },
  features: [
    {type: 'tracery', on: 'center', size: [4.4, 7], y: 5.6},
    {type: 'portal', on: 'center', size: [3, 4.4]},
  ],
});
