import {createBuilding} from '@veduta/painter/models/archetypes';

export const hassanIiMosque = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xf0e4cc, roof: 0x389878, accent: 0x38a898, arch: 'pointed'},
  volumes: {
    hall: [
      {size: [36, 16], height: 7, facade: 'loggia', bays: 9, parapet: 'battlements'},
      {size: [29, 10], height: 3, facade: 'arches', roof: {type: 'hip', height: 3}},
    ],
    minaret: [
      {z: 10, size: 6.4, height: 35},
      {height: 5, color: 'accent', parapet: 'battlements'},
      {size: 3, height: 5.4, facade: 'blindArches', bays: 1},
      {height: 1.2, color: 'accent', roof: {type: 'dome', height: 1.6, sides: 8, color: 'wall'}, finial: 'rings'},
    ],
  },
  features: [
    {type: 'portal', on: 'minaret', size: [4.4, 8]},
    {type: 'latticePanel', on: 'minaret', size: [3.6, 10], y: [11, 23], faces: 'all', color: 'accent'},
  ],
});
