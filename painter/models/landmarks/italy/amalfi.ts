import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xece0c8, accent: 0x687068, roof: 0xc08058, arch: 'pointed'},
  volumes: {
    podium: [{size: [22, 17], height: 5, facade: 'arches', pattern: 'rusticated'}],
    portico: [{on: 'podium', size: [22, 16.6], height: 5.8, facade: 'loggia', bays: 7, pattern: 'stripes', roof: {type: 'hip', height: 2}}],
    porch: [{y: 5, z: 8.4, size: [6.4, 1.6], height: 6.4, pattern: 'stripes', roof: {type: 'gable', height: 2.2, ridge: 'z'}}],
    nave: [
      {on: 'portico', z: 0.4, size: [11, 14], height: 5, facade: 'arches', pattern: 'stripes'},
      {height: 3, facade: 'niches', color: 'gold', roof: {type: 'gable', height: 3.6}},
    ],
    steps: [{y: 4.3, z: 9.7, row: {count: 8, step: [0, -0.61, 1]}, size: [8, 1.4], height: 0.5, color: 0xa09488, hasCornice: false}],
    treads: [{y: 4.8, z: 9.8, row: {count: 8, step: [0, -0.61, 1]}, size: [8, 1.5], height: 0.16, color: 'white', hasCornice: false}],
    stairWalls: [{x: 4.4, z: 8.5, yaw: -90, repeat: 'x', outline: listPoints([-0.1, 0], [9, 0], [9, 1.4], [1, 6], [-0.1, 6]), depth: 0.8}],
    lemonTrees: [{x: 7.6, z: 11.6, repeat: 'x', part: 'tree', height: 4.4}],
    campanile: [
      {x: -14, z: 5, size: 5.4, height: 22, color: 0xdcc498, facade: 'pairedArches', bays: 1, corners: 'cupolas'},
      {size: 3.8, sides: 12, height: 4.6, color: 0xd8c060, facade: 'blindArches', roof: {type: 'dome', height: 1.6, color: 0x589868}, finial: 'lantern'},
    ],
  },
  features: [
    {type: 'portal', on: 'porch', size: [3.8, 5.4]},
    {type: 'pediment', on: 'nave', size: [10.6, 3.4], y: 8, color: 'gold'},
  ],
});
