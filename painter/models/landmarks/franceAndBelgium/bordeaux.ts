import {createBuilding} from '@veduta/painter/models/archetypes';

export const placeDeLaBourse = createBuilding({
  palette: {wall: 0xe8d0a4, roof: 0x647084},
  volumes: {
    center: [
      {z: -10, size: [7, 6], height: 3.6, facade: 'loggia', bays: 3},
      {height: 6.4, facade: 'pilasters', rows: 2, roof: {type: 'mansard', height: 3.6}, finial: 'lantern'},
    ],
    wings: [
      {x: 10.4, z: -5, yaw: -40, repeat: 'x', size: [10, 5], height: 3.6, facade: 'loggia'},
      {height: 6, facade: 'pilasters', rows: 2, parapet: 'urns', roof: {type: 'mansard', height: 3}},
    ],
    pavilions: [
      {x: 17, z: -1, repeat: 'x', size: [8, 7], height: 3.6, facade: 'loggia'},
      {height: 6.4, facade: 'pilasters', rows: 2, roof: {type: 'mansard', height: 3.6}},
    ],
    waterMirror: [{z: 12, size: [32, 9], height: 0.3, facade: 'basin'}],
    fountain: [{part: 'fountain', size: 6, height: 5}],
  },
  features: [
    {type: 'pediment', on: 'pavilions', size: [7, 2], y: 9.8, z: 0.3},
    {type: 'pediment', on: 'center', size: [7, 2], y: 9.8, z: 0.3},
  ],
});

export const porteCailhau = createBuilding({
  palette: {wall: 0xe0cca0, roof: 0x647084, arch: 'pointed'},
  volumes: {
    gate: [
      {size: [9, 7], height: 7, facade: 'gate'},
      {height: 8, pattern: 'ashlar'},
      {size: [9.6, 8], height: 2.6, facade: 'windows', roof: {type: 'pavilion', height: 9, dormers: 1}},
      {size: 1.8, sides: 8, height: 2.4, facade: 'belfry', roof: {type: 'spire', height: 4}},
    ],
    towers: [
      {x: 5, z: 1.8, repeat: 'xz', size: 4, sides: 12, height: 15, pattern: 'ashlar'},
      {size: 4.8, height: 2.4, facade: 'slits', roof: {type: 'spire', height: 8}, finial: 'spike'},
    ],
  },
  features: [
    {type: 'window', on: 'gate', size: [2, 2.6], y: 8},
    {type: 'statue', on: 'gate', size: [1.1, 3], x: [-1.8, 0, 1.8], y: 11.2},
  ],
});
