import {createBuilding} from '@veduta/painter/models/archetypes';

export const atlantis = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xeaa890, trim: 0xf8dcc4, roof: 0x68b8ac, arch: 'ogee', material: 'plaster'},
  volumes: {
    archway: [
      {size: [10, 5], height: 19, facade: 'gate', opening: [0.76, 0.94]},
      {height: 3.4, facade: 'arches', roof: {type: 'hip', height: 2}},
    ],
    towers: [
      {x: 7, repeat: 'x', size: [5, 7], height: 24, facade: 'windows'},
      {size: 3.4, height: 2, facade: 'belfry', roof: {type: 'concave', height: 4}, finial: 'spike'},
    ],
    innerWings: [{x: 12.5, repeat: 'x', size: [7, 6], height: 18, facade: 'windows', roof: {type: 'hip', height: 2}}],
    outerWings: [
      {x: 18.5, z: 1, repeat: 'x', size: [6, 6.4], height: 13, facade: 'windows'},
      {size: 3, height: 2, facade: 'belfry', roof: {type: 'concave', height: 3.4}},
    ],
    palms: [{x: -15, z: 7, row: {count: 4, step: [10, 0, 0]}, part: 'palm', height: 6}],
  },
});
