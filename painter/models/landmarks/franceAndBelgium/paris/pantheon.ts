import {createBuilding} from '@veduta/painter/models/archetypes';

export const pantheon = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4d8bc, roof: 0x98a4b0},
  volumes: {
    nave: [{size: [14, 26], height: 12, pattern: 'ashlar', roof: {type: 'hip', height: 2}}],
    transept: [{z: -1, size: [26, 12], height: 12.2, pattern: 'ashlar', parapet: 'balustrade', roof: {type: 'hip', height: 2}}],
    portico: [
      {against: 'nave', size: [16, 5], height: 1.2},
      {height: 10.6, facade: 'columns', bays: 6, roof: {type: 'pediment', height: 3.6, ridge: 'z'}, flag: 'FR'},
    ],
    dome: [
      {y: 12, z: -1, size: 13.6, chamfer: 2, height: 3.4},
      {size: 13, sides: 24, height: 7.4, facade: 'colonnade', parapet: 'gallery'},
      {size: 10, sides: 16, height: 3.4, facade: 'arches', roof: {type: 'dome', height: 6.6, ribs: 'trim'}},
      {size: 2.6, sides: 8, height: 3.2, facade: 'belfry', roof: {type: 'dome', height: 1.4}, finial: 'cross'},
    ],
  },
});
