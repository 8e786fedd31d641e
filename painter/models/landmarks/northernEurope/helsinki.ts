import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  floodlight: 0xe8dcc8,
  palette: {wall: 0xf6f4ee, roof: 0x5ca894, accent: 0xb8a8a0},
  volumes: {
    terrace: [{size: 29, height: 3.4, color: 'accent'}],
    arms: [{y: 3.4, z: 5.6, repeat: 4, size: [10, 11], height: 9.3, facade: 'pilasters', bays: 3, corners: 'statues', roof: {type: 'pediment', height: 2.1}}],
    crossing: [
      {y: 12, size: 10.4, height: 6.4},
      {size: 8.4, sides: 12, height: 8.6, facade: 'pilasters'},
      {size: 7.8, sides: 16, height: 1.2, roof: {type: 'dome', height: 4.8, ribs: 'roof'}},
      {size: 1.3, height: 1.4, color: 'gold', roof: {type: 'dome', height: 0.8, color: 'gold'}, finial: 'cross'},
    ],
    cornerTowers: [
      {x: 6.9, y: 3.4, z: 6.9, repeat: 'xz', size: 4, height: 11, facade: 'pilasters', bays: 1},
      {size: 3, height: 4.2, facade: 'belfry', bays: 1, roof: {type: 'dome', height: 2.1, sides: 12}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'portico', on: 'arms', size: [10, 8]},
    {type: 'clock', on: 'crossing', size: 1.6, y: 4.6, faces: 'all'},
    {type: 'stairs', on: 'terrace', size: [29, 3.4], color: 'accent'},
  ],
});
